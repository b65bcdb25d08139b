import pLimit from 'p-limit';
import pTimeout from 'p-timeout';

import {Refusal} from '@i18n/refusal';
import type {Printer} from '@/data/printer';
import type {Connection, Printers, TransportName} from '@/services/printers';

export type Trouble =
  'notFound' | 'lost' | 'bluetoothOff' | 'bluetoothRefused' | 'usbRefused';

export class PrintFailure extends Refusal {
  readonly trouble: Trouble;

  constructor(trouble: Trouble, cause?: unknown) {
    super(`printing.${trouble}`, {cause});
    this.trouble = trouble;
  }
}

type Destination = Pick<Printer, 'transport' | 'address'>;

/** Leaves a second of the six within which "Printer not found" must show. */
const PATIENCE_MS = 5000;
/** A printer that has begun takes no more bytes until its paper catches up, so it is given longer. */
const LONGER_ONCE_BEGUN = 3;

/**
 * A write ends when the phone has the bytes, not the printer. Resting after each piece keeps Bluetooth near a
 * small printer's own speed, and the last rest lets the end arrive, or a broken line show, before hanging up.
 */
const PACE = {
  bt: {piece: 1024, restMs: 60, lastRestMs: 1000},
  wifi: {piece: 16_384, restMs: 0, lastRestMs: 500},
  usb: {piece: 4096, restMs: 0, lastRestMs: 0},
};

const oneAtATime = pLimit(1);

function rest(ms: number): Promise<void> {
  return new Promise(resolve => setTimeout(resolve, ms));
}

/** A step that fails, or takes too long, is the given trouble. */
function within(
  ms: number,
  step: Promise<void>,
  trouble: Trouble,
): Promise<void> {
  return pTimeout(step, {milliseconds: ms}).catch(cause => {
    throw new PrintFailure(trouble, cause);
  });
}

/** It has no time limit, since the user may be reading the system's question. */
async function accessTo(
  {bt, usb}: Printers,
  {transport, address}: Destination,
): Promise<Trouble | 'ready'> {
  if (transport === 'bt') return bt.access();
  if (transport === 'usb' && usb)
    return usb.access(address).catch(() => 'notFound');
  return 'ready';
}

async function pour(
  connection: Connection,
  job: Uint8Array,
  transport: TransportName,
  patienceMs: number,
): Promise<void> {
  const {piece, restMs, lastRestMs} = PACE[transport];
  await within(
    patienceMs,
    connection.write(job.subarray(0, piece)),
    'notFound',
  );
  for (let sent = piece; sent < job.length; sent += piece) {
    await rest(restMs);
    await within(
      patienceMs * LONGER_ONCE_BEGUN,
      connection.write(job.subarray(sent, sent + piece)),
      'lost',
    );
  }
  await rest(lastRestMs);
}

/**
 * Sends a job once those before it are done, and never tries again by itself. The bytes are made only when the
 * printer has answered, so that a long bitmap does not delay the news that there is none.
 */
export function sendJob(
  printers: Printers,
  to: Destination,
  makeJob: () => Uint8Array,
  patienceMs = PATIENCE_MS,
): Promise<void> {
  async function send(): Promise<void> {
    const access = await accessTo(printers, to);
    if (access !== 'ready') throw new PrintFailure(access);
    const connection = printers[to.transport]?.connect(to.address);
    if (!connection) throw new PrintFailure('notFound');

    try {
      await within(patienceMs, connection.opened, 'notFound');
      await pour(connection, makeJob(), to.transport, patienceMs);
    } catch (error) {
      // The first failure is the one to report.
      connection.close().catch(() => {});
      throw error;
    }
    await within(patienceMs, connection.close(), 'lost');
  }

  return oneAtATime(send);
}
