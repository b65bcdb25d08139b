import {NativeModules} from 'react-native';

import type {Usb} from '@/services/printers';
import {base64OfBytes} from './base64';

interface UsbDevice {
  vendor_id: number;
  product_id: number;
  product_name: string | null;
}

type Failed = (reason: string) => void;

/** react-native-thermal-receipt-printer's module, as patches/ leaves it. Its JavaScript can't send bytes. */
const native: {
  init(done: () => void, failed: Failed): void;
  getDeviceList(done: (devices: UsbDevice[]) => void, none: Failed): void;
  connectPrinter(
    vendor: number,
    product: number,
    done: () => void,
    failed: Failed,
  ): void;
  sendBytes(base64: string, done: () => void, failed: Failed): void;
  closeConn(): void;
} = NativeModules.RNUSBPrinter;

let started: Promise<void> | undefined;

function start(): Promise<void> {
  started ??= new Promise((resolve, reject) => native.init(resolve, reject));
  return started;
}

/** An address is "vendor:product", which stays the same when the cable is plugged in again. */
export const usb: Usb = {
  async plugged() {
    await start();
    const devices = await new Promise<UsbDevice[]>(resolve =>
      native.getDeviceList(resolve, () => resolve([])),
    );
    return devices.map(device => {
      const address = `${device.vendor_id}:${device.product_id}`;
      return {address, name: device.product_name ?? address};
    });
  },

  async access(address) {
    await start();
    const [vendor, product] = address.split(':').map(Number);
    return new Promise((resolve, reject) =>
      native.connectPrinter(
        vendor,
        product,
        () => resolve('ready'),
        reason =>
          reason === 'refused'
            ? resolve('usbRefused')
            : reject(new Error(reason)),
      ),
    );
  },

  // `access` has chosen the device, and the first write opens it.
  connect: () => ({
    opened: Promise.resolve(),
    write: bytes =>
      new Promise((resolve, reject) =>
        native.sendBytes(base64OfBytes(bytes), resolve, reject),
      ),
    close: async () => native.closeConn(),
  }),
};
