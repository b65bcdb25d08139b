import {randomBytes} from 'node:crypto';
import net from 'node:net';

import {closedAddress} from '@dev/printer/standInPrinter';
import {listenerThat, silentListener} from '@test/support/listeners';
import {wifiTransport} from '@/services/wifiTransport';
import {sendJob} from './printQueue';

const RECEIPT = Buffer.from('Sugar 825\n');
const BRIEF_PATIENCE_MS = 300;

const overWifi = ({address}, job = RECEIPT, patienceMs = undefined) =>
  sendJob(
    {wifi: wifiTransport(net)},
    {transport: 'wifi', address},
    () => job,
    patienceMs,
  );

const troubleOf = job => job.catch(error => error.trouble);

let printer;
afterEach(async () => {
  jest.useRealTimers();
  await printer?.close();
});

test('a long bitmap reaches a Wi-Fi printer whole and in order', async () => {
  const pieces = [];
  printer = await listenerThat(socket =>
    socket.on('data', piece => pieces.push(piece)),
  );
  const job = randomBytes(100_000);
  await overWifi(printer, job);
  expect(Buffer.concat(pieces).equals(job)).toBe(true);
});

test('a printer that is switched off is not found', async () => {
  expect(await troubleOf(overWifi({address: await closedAddress()}))).toBe(
    'notFound',
  );
});

test('a printer that never answers is not found', async () => {
  printer = await silentListener();
  expect(await troubleOf(overWifi(printer, RECEIPT, BRIEF_PATIENCE_MS))).toBe(
    'notFound',
  );
});

test('a printer out of range is given up on within six seconds', async () => {
  jest.useFakeTimers();
  const close = jest.fn(async () => {});
  const bt = {
    access: async () => 'ready',
    connect: () => ({opened: new Promise(() => {}), close}),
  };
  const trouble = troubleOf(sendJob({bt}, {transport: 'bt'}, () => RECEIPT));
  await jest.advanceTimersByTimeAsync(5999);
  expect(close).toHaveBeenCalled();
  expect(await trouble).toBe('notFound');
});

test.each([
  ['short', RECEIPT],
  ['long', randomBytes(2_000_000)],
])(
  'a connection lost during a %s job is reported, and nothing is sent again',
  async (_, job) => {
    printer = await listenerThat(socket =>
      socket.once('data', () => socket.resetAndDestroy()),
    );
    expect(await troubleOf(overWifi(printer, job))).toBe('lost');
    expect(printer.sockets).toHaveLength(1);
  },
);

test('a printer that stops taking a job half-way is reported', async () => {
  printer = await listenerThat(socket => socket.pause());
  const job = Buffer.alloc(30_000_000);
  expect(await troubleOf(overWifi(printer, job, BRIEF_PATIENCE_MS))).toBe(
    'lost',
  );
});

test('a failed job does not hold up the next', async () => {
  printer = await listenerThat(socket => socket.resume());
  const jobs = [overWifi({address: await closedAddress()}), overWifi(printer)];
  expect(await Promise.all(jobs.map(troubleOf))).toEqual([
    'notFound',
    undefined,
  ]);
});

test('two receipts go one after the other', async () => {
  const steps = [];
  const usb = {
    access: async () => 'ready',
    connect: address => ({
      opened: Promise.resolve(steps.push(`open ${address}`)),
      write: async () => steps.push('write'),
      close: async () => steps.push('close'),
    }),
  };
  await Promise.all(
    ['A', 'B'].map(address =>
      sendJob({usb}, {transport: 'usb', address}, () => RECEIPT),
    ),
  );
  expect(steps).toEqual([
    'open A',
    'write',
    'close',
    'open B',
    'write',
    'close',
  ]);
});

test.each([
  ['bt', 'bluetoothOff'],
  ['bt', 'bluetoothRefused'],
  ['usb', 'usbRefused'],
])('a %s job that meets %s says so', async (transport, trouble) => {
  const printers = {[transport]: {access: async () => trouble}};
  expect(await troubleOf(sendJob(printers, {transport}, () => RECEIPT))).toBe(
    trouble,
  );
});

test('an unplugged USB printer is not found', async () => {
  const usb = {access: () => Promise.reject(new Error('Device list is empty'))};
  expect(
    await troubleOf(sendJob({usb}, {transport: 'usb'}, () => RECEIPT)),
  ).toBe('notFound');
});
