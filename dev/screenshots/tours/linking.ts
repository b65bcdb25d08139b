import {newToken} from '@backend/vault';
import {NONCE_PREFIX} from '@domain/desktopSessions';
import {
  linkComputer,
  openLinkDesktop,
  qrPicture,
  showToCamera,
  waitingComputer,
} from '../../driver/linking';
import {inviteClerk, openStaff} from '../../driver/staff';
import {LOGINS} from '../../logins';
import {LONGEST_NAME} from '../../sample/extremes';
import type {Tour} from '../tour';

export const tour: Tour = async ({phone, t, draw}) => {
  const newCode = async (): Promise<Buffer> =>
    qrPicture((await waitingComputer(phone.server)).nonce);

  await phone.signIn(LOGINS.newNumber.phone);
  await phone.setUpShop('Noor General Store');
  await openLinkDesktop(phone);
  await draw('link-empty');
  await linkComputer(phone, await newCode());
  await phone.tap(t('common.back'));
  await openStaff(phone);
  await inviteClerk(phone, {
    phone: '+923450000011',
    name: LONGEST_NAME,
    may: ['sell', 'stock'],
  });

  await phone.restart();
  await openLinkDesktop(phone);
  await phone.tap(t('linking.forStaff'));
  await draw('link-for-clerk');
  await phone.tap(`${LONGEST_NAME}…`);
  await draw('link-scanner');
  await phone.set({cameraRefused: true});
  await draw('link-camera-refused');
  await phone.set({cameraRefused: false});
  await showToCamera(phone, qrPicture('https://example.com/tea'));
  await draw('link-not-ours');
  await showToCamera(phone, qrPicture(NONCE_PREFIX + newToken()));
  await draw('link-question');
  await phone.tap(t('linking.link'));
  await phone.sees(t('server.link_expired'));
  await draw('link-expired');
  await showToCamera(phone, await newCode());
  await phone.tap(t('linking.link'));
  await phone.sees(t('linking.linked'));
  await draw('link-desktop');
  await phone.tap(t('linking.revoke'));
  await draw('link-revoke');
  await phone.tap(t('common.cancel'));
  await phone.set({airplane: true});
  await phone.sees(t('staff.offlineTitle'));
  await draw('link-offline');
};
