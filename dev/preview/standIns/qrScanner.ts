import type {QrScanner} from '@/services/qrScanner';

export const qrScanner: QrScanner = {};
