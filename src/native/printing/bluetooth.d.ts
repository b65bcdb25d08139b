import type {Bluetooth} from '@/services/printers';

/** Metro takes bluetooth.android.ts or bluetooth.ios.ts. */
export const bluetooth: Bluetooth;
