import UPNG from 'upng-js';
import {encode} from 'uqr';

import type {NewDesktopSession} from '@domain/desktopSessions';
import {createApi} from '@/api/client';
import type {DevServer} from '../server/devServer';
import type {Phone} from './Phone';

const PIXELS_IN_MODULE = 6;
const BLACK = 0xff000000;
const WHITE = 0xffffffff;
const CHROME_ON_WINDOWS =
  'Mozilla/5.0 (Windows NT 10.0) Chrome/131.0 Safari/537.36';

/** Starts a session as the desktop page does. */
export async function waitingComputer(
  server: DevServer,
): Promise<NewDesktopSession> {
  const {data} = await createApi(server.url, null).post(
    '/desktop/sessions',
    {},
    {
      headers: {'User-Agent': CHROME_ON_WINDOWS},
    },
  );
  return data;
}

/** A PNG of a QR code. */
export function qrPicture(text: string): Buffer {
  const {size, data} = encode(text, {border: 4});
  const side = size * PIXELS_IN_MODULE;
  const pixels = Uint32Array.from({length: side * side}, (_, at) => {
    const row = Math.floor(at / side / PIXELS_IN_MODULE);
    const column = Math.floor((at % side) / PIXELS_IN_MODULE);
    return data[row][column] ? BLACK : WHITE;
  });
  return Buffer.from(UPNG.encode([pixels.buffer], side, side, 0));
}

/** From any tab. */
export async function openLinkDesktop(phone: Phone): Promise<void> {
  await phone.tap(phone.t('tabs.more'), phone.t('settings.linkDesktop'));
}

/** Holds a picture in front of the open scanner. */
export async function showToCamera(
  phone: Phone,
  picture: Buffer,
): Promise<void> {
  await phone.page
    .getByLabel('What the camera sees')
    .setInputFiles({name: 'code.png', mimeType: 'image/png', buffer: picture});
}

/** From Link desktop, where it also ends. The picture may be of a whole page. */
export async function linkComputer(
  phone: Phone,
  picture: Buffer,
): Promise<void> {
  const {t} = phone;
  await phone.tap(t('linking.scan'));
  await showToCamera(phone, picture);
  await phone.tap(t('linking.link'));
  await phone.sees(t('linking.linked'), t('linking.sessions'));
}
