import type {Printers} from '@/services/printers';

export const printers: Printers = {};
