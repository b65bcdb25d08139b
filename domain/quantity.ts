import {readDecimal, type DecimalReading} from './decimals';

/** A quantity is always a whole number of thousandths. */
export type Quantity = number;

export const ONE_UNIT: Quantity = 1000;

export function readQuantity(typed: string): DecimalReading {
  return readDecimal(typed, 3);
}

/** "5", "0.75" or "-3": as it would be typed. */
export function plainQuantity(qty: Quantity): string {
  return String(qty / ONE_UNIT);
}
