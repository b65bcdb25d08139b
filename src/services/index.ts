import type {ComponentType} from 'react';

import type {ReadContacts} from './contacts';
import type {OpenDatabase} from './database';
import type {DatePickerProps} from './datePicker';
import type {PdfMaker, Sharing} from './documents';
import type {Network} from './network';
import type {Camera, PhotoFiles} from './photos';
import type {Printers} from './printers';
import type {QrScanner} from './qrScanner';
import type {Speech} from './speech';

/** A value in the keychain. `read` gives null when there is none, and throws when it can't tell. */
export interface Secret {
  read(): Promise<string | null>;
  write(value: string): Promise<void>;
  clear(): Promise<void>;
}

export interface Region {
  /** "PK" */
  country: string;
  /** "PKR" */
  currency: string;
  timeZone: string;
  /** Codes such as "ur", the most preferred first. */
  languages: string[];
}

/** All that the app needs of a phone. The entry point hands it to `App`. */
export interface Services {
  serverUrl: string;
  /** "samsung SM-A055F", by which an owner tells the signed-in phones apart. */
  deviceName: string;
  openDatabase: OpenDatabase;
  token: Secret;
  now(): Date;
  randomBytes(count: number): Uint8Array;
  region(): Region;
  /** Opens the app's page in the phone's settings, where a refused permission can be given. */
  openSettings(): Promise<void>;
  /** Opens the dialler with a number. */
  dial(phone: string): Promise<void>;
  readContacts: ReadContacts;
  camera: Camera;
  photoFiles: PhotoFiles;
  pdfMaker: PdfMaker;
  sharing: Sharing;
  network: Network;
  qrScanner: QrScanner;
  speech: Speech;
  printers: Printers;
  DatePicker: ComponentType<DatePickerProps>;
}
