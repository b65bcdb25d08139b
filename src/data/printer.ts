import type {RollWidth} from '@documents/receipt/rows';
import type {Device, TransportName} from '@/services/printers';
import type {Books} from './books';
import {readValue, writeValue} from './keptValues';

/** The printer that this phone uses. It is never synced. */
export interface Printer extends Device {
  transport: TransportName;
  widthMm: RollWidth;
}

const KEY = 'printer';

export function readPrinter({db}: Books): Promise<Printer | null> {
  return readValue<Printer>(db, KEY);
}

export function keepPrinter({db}: Books, printer: Printer): Promise<void> {
  return writeValue(db, KEY, printer);
}
