import {createTransport} from 'nodemailer';

import type {Settings} from './settings';

/** Sends a short text to a number in E.164 form. */
export type SendSms = (phone: string, text: string) => Promise<void>;

const LOOPBACK = /^(localhost|127(\.\d+){3}|\[::1\])$/;
const TIMEOUT_MS = 10_000;

/** Sends each text as a mail to an email-to-SMS gateway. */
export function smsByMail({
  SMTP_URL,
  MAIL_FROM,
  SMS_GATEWAY,
}: Pick<Settings, 'SMTP_URL' | 'MAIL_FROM' | 'SMS_GATEWAY'>): SendSms {
  const transport = createTransport({
    url: SMTP_URL,
    requireTLS: !LOOPBACK.test(new URL(SMTP_URL).hostname),
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    dnsTimeout: TIMEOUT_MS,
    socketTimeout: TIMEOUT_MS,
  });
  return async (phone, text) => {
    const to = SMS_GATEWAY.replace('{phone}', phone).replace(
      '{digits}',
      phone.slice(1),
    );
    await transport.sendMail({from: MAIL_FROM, to, subject: 'Jamabaki', text});
  };
}
