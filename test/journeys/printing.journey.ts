import {writeBill} from '@dev/driver/bills';
import {addDealing, addParty} from '@dev/driver/parties';
import {fillWifiPrinter, printedBy, standInOf} from '@dev/driver/printing';
import {bandsOn, linesOn} from '@dev/printer/escPos';
import {closedAddress} from '@dev/printer/standInPrinter';
import {expect, test} from '../support/journey';
import {sharedPdf} from '../support/pdf';

const sell = (phone, ...names) =>
  writeBill(phone, 'sale', {
    lines: names.map(text => ({text, qty: '2', price: '150'})),
  });

test('the first Print leads through the settings, and then prints the bill', async ({
  phone,
}) => {
  await sell(phone, 'Rope');
  await phone.tap('Print');
  await fillWifiPrinter(phone, 58);
  expect(linesOn(await printedBy(phone, 'Save and print'))).toContain(
    '2 x 150'.padEnd(29) + '300',
  );

  await phone.sees('History');
});

test('the chosen roll is remembered after a restart', async ({phone}) => {
  await phone.tap('More', 'Printer');
  await fillWifiPrinter(phone, 80);
  await phone.tap('Save');
  await phone.sees('Saved');
  await phone.restart();
  await sell(phone, 'Rope');
  expect(linesOn(await printedBy(phone, 'Print'))).toContain(
    '2 x 150'.padEnd(45) + '300',
  );
});

test('items named in Urdu, Hindi and Bengali are drawn, and none goes out as question marks', async ({
  phone,
}) => {
  await sell(phone, 'چینی', 'चीनी', 'চিনি');
  await phone.tap('Print');
  await fillWifiPrinter(phone, 80);
  const job = await printedBy(phone, 'Save and print');
  expect(linesOn(job)).toEqual([]);
  expect(new Set(bandsOn(job).map(band => band.width))).toEqual(new Set([576]));
  // Blank paper and rules give only the bytes 0 and 255. Letters give many others.
  expect(new Set(bandsOn(job)[1].dots).size).toBeGreaterThan(30);
});

test('a printer that is off is not found, and the bill is saved as a PDF', async ({
  phone,
}) => {
  await phone.tap('More', 'Printer');
  await fillWifiPrinter(phone, 58, await closedAddress());
  await phone.tap('Save');
  await sell(phone, 'Rope');
  await phone.tap('Print', 'Retry');
  await phone.sees('Printer not found');
  await phone.tap('Save PDF');
  expect((await sharedPdf(phone)).text).toContain('Rope 2 150 300');
});

/** It ends on the sheet that says Bluetooth is off. */
async function printPaymentWithBluetoothOff(phone) {
  await addParty(phone, {name: 'Bilal', opening: '700'});
  await addDealing(phone, 'got', '200');
  await phone.front.getByRole('button', {name: /You got.*Cash/}).click();
  await phone.tap('Print', 'Counter printer…');
  await phone.set({bluetoothOff: true});
  await phone.tap('Save and print');
}

test('a payment is saved as a PDF while Bluetooth is off', async ({phone}) => {
  await printPaymentWithBluetoothOff(phone);
  await phone.tap('Save PDF');
  expect((await sharedPdf(phone)).text).toMatch(
    /You paid · Cash Rs 200 .* Rs 500/,
  );
});

test('a payment prints once when Bluetooth is switched on', async ({phone}) => {
  const {printed} = await standInOf(phone);
  await printPaymentWithBluetoothOff(phone);
  expect(linesOn(await printedBy(phone, 'Switch on Bluetooth'))).toContain(
    'You paid - Cash           Rs 200',
  );
  await phone.sees('History');
  expect(await standInOf(phone)).toMatchObject({printed: printed + 1});
});

test('refused Bluetooth offers Settings', async ({phone}) => {
  await phone.set({bluetoothRefused: true});
  await phone.tap('More', 'Printer');
  await phone.sees('Bluetooth is not allowed', 'Open Settings');
});

test('a bad address and port are refused under their fields', async ({
  phone,
}) => {
  await phone.tap('More', 'Printer');
  await fillWifiPrinter(phone, 58, '127.0.0:0');
  await phone.tap('Test print');
  await phone.sees('Type just four numbers', 'Type a number from 1');
});

test('a test print waits for a device to be chosen', async ({phone}) => {
  await phone.tap('More', 'Printer', 'USB', 'Test print');
  await phone.sees('Choose a printer first.');
  await phone.tap('USB receipt printer');
  expect(linesOn(await printedBy(phone, 'Test print'))).toContain(
    '           Test print',
  );
});
