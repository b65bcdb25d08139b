import {settingsFor} from '@test/support/serverProcess';
import {readSettings} from './settings';

test.each([
  ['DATABASE_URL', 'mysql://127.0.0.1/shop'],
  ['SMTP_URL', 'mail.example.com'],
  ['MAIL_FROM', 'Jamabaki'],
  ['SMS_GATEWAY', 'sms@example.com'],
  ['DATA_KEY', 'c2hvcnQ='],
  ['FILES_DIR', ''],
  ['PORT', 'eighty'],
])('%s set to "%s" is refused by name', (name, value) => {
  expect(() =>
    readSettings({
      ...settingsFor('postgres://127.0.0.1/shop', 25),
      [name]: value,
    }),
  ).toThrow(name);
});
