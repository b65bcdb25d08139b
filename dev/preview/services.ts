import type {Services} from '@/services';
import {serverUrl} from './serverUrl';
import {openDatabase} from './standIns/database';
import {DatePicker} from './standIns/DatePicker';
import * as device from './standIns/device';
import {pdfMaker, sharing} from './standIns/documents';
import {network} from './standIns/network';
import {camera, photoFiles} from './standIns/photos';
import {printers} from './standIns/printers';
import {qrScanner} from './standIns/qrScanner';
import {speech} from './standIns/speech';

export const services: Services = {
  ...device,
  serverUrl,
  openDatabase,
  camera,
  photoFiles,
  pdfMaker,
  sharing,
  network,
  qrScanner,
  speech,
  printers,
  DatePicker,
};
