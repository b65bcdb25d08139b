import type {View} from 'react-native';

export interface Device {
  address: string;
  name: string;
}

/** One job's line to a printer. It keeps no time limits: the print queue does. */
export interface Connection {
  opened: Promise<void>;
  write(bytes: Uint8Array): Promise<void>;
  /** Also gives up on one that has not opened. It fails if the line is known to have broken. */
  close(): Promise<void>;
}

export interface Transport {
  connect(address: string): Connection;
}

export interface Bluetooth extends Transport {
  /** Asks for permission if need be. Nothing else here may be called until it gives "ready". */
  access(): Promise<'ready' | 'bluetoothOff' | 'bluetoothRefused'>;
  /** Asks the user to, in the system's own way. */
  switchOn(): Promise<void>;
  paired(): Promise<Device[]>;
  /** Takes several seconds. Older Android phones ask for a permission of its own. */
  discover(): Promise<Device[] | 'refused'>;
  /** False if the user or the device would not. */
  pair(address: string): Promise<boolean>;
}

export interface Usb extends Transport {
  plugged(): Promise<Device[]>;
  /** Android asks again each time a device is plugged in. It fails if the device is not there. */
  access(address: string): Promise<'ready' | 'usbRefused'>;
}

export interface Printers {
  bt: Bluetooth;
  /** Its addresses are "192.168.1.50:9100". */
  wifi: Transport;
  /** Null on an iPhone. */
  usb: Usb | null;
  /** A mounted view's pixels, as a PNG. */
  capture(view: View): Promise<ArrayBuffer>;
}

export type TransportName = 'bt' | 'wifi' | 'usb';
