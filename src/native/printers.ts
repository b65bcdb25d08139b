import TcpSockets from 'react-native-tcp-socket';
import {captureRef} from 'react-native-view-shot';

import type {Printers} from '@/services/printers';
import {wifiTransport} from '@/services/wifiTransport';
import {bytesOfBase64} from './printing/base64';
import {bluetooth} from './printing/bluetooth';
import {usb} from './printing/usb';

export const printers: Printers = {
  bt: bluetooth,
  wifi: wifiTransport(TcpSockets),
  usb,
  capture: view =>
    captureRef(view, {
      format: 'png',
      result: 'base64',
      // Without it iOS gives a blank picture of a view that is off the screen, and calls that success.
      useRenderInContext: true,
    }).then(bytesOfBase64),
};
