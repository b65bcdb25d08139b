export type QrScanner = object;
