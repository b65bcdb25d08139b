import type {Services} from '@/services';
import {serverUrl} from './serverUrl';
import {openDatabase} from './standIns/database';
import {DatePicker} from './standIns/DatePicker';
import * as device from './standIns/device';
import {pdfMaker, sharing} from './standIns/documents';
import {camera, photoFiles} from './standIns/photos';

export const services: Services = {
  ...device,
  serverUrl,
  openDatabase,
  camera,
  photoFiles,
  pdfMaker,
  sharing,
  DatePicker,
};
