import {Linking} from 'react-native';
import Config from 'react-native-config';

import type {Services} from '@/services';
import {camera} from './camera';
import {readContacts} from './contacts';
import {openDatabase} from './database';
import {DatePicker} from './DatePicker';
import {deviceName} from './deviceName';
import {token} from './keychain';
import {network} from './network';
import {pdfMaker} from './pdfMaker';
import {photoFiles} from './photoFiles';
import {printers} from './printers';
import {qrScanner} from './qrScanner';
import {randomBytes} from './randomBytes';
import {region} from './region';
import {checkedServerUrl} from './serverUrl';
import {sharing} from './sharing';
import {speech} from './speech';

export const services: Services = {
  serverUrl: checkedServerUrl(Config.SERVER_URL, {debug: __DEV__}),
  deviceName,
  openDatabase,
  token,
  now: () => new Date(),
  randomBytes,
  region,
  openSettings: () => Linking.openSettings(),
  dial: phone => Linking.openURL(`tel:${phone}`),
  readContacts,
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
