import {expect} from '@playwright/test';

import type {RollWidth} from '@documents/receipt/rows';
import type {PrinterState} from '../printer/routes';
import type {Phone} from './Phone';

export async function standInOf({server}: Phone): Promise<PrinterState> {
  return (await fetch(`${server.url}/dev/printer`)).json();
}

/** In Printer settings, without saving. The address is the stand-in printer's unless told. */
export async function fillWifiPrinter(
  phone: Phone,
  width: RollWidth,
  address?: string,
): Promise<void> {
  const {t} = phone;
  const [host, port] = (address ?? (await standInOf(phone)).address).split(':');
  await phone.tap(t('printing.over_wifi'));
  await phone.type(t('printing.host'), host);
  await phone.type(t('printing.port'), port);
  await phone.tap(t('printing.millimetres', {width}));
}

/** Taps a control, and gives the job that the stand-in printer then gets. */
export async function printedBy(
  phone: Phone,
  control: string,
): Promise<Uint8Array> {
  const next = (await standInOf(phone)).printed + 1;
  await phone.tap(control);
  await expect
    .poll(() => standInOf(phone), {timeout: 20_000})
    .toMatchObject({printed: next});
  const answer = await fetch(`${phone.server.url}/dev/printer/jobs/${next}`);
  return new Uint8Array(await answer.arrayBuffer());
}
