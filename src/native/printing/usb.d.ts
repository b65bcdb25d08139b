import type {Printers} from '@/services/printers';

/** Metro takes usb.android.ts or usb.ios.ts. */
export const usb: Printers['usb'];
