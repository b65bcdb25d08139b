export type Printers = object;
