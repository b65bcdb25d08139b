import {inviteClerk, openStaff, setPermissions} from '../../driver/staff';
import {LOGINS} from '../../logins';
import {LONGEST_NAME} from '../../sample/extremes';
import type {Tour} from '../tour';

const CLERK = '+923450000011';

export const tour: Tour = async ({phone, t, newPhone, draw, drawAsItIs}) => {
  await phone.signIn(LOGINS.newNumber.phone);
  await phone.setUpShop('Noor General Store');
  await openStaff(phone);
  await draw('staff-empty');
  await phone.tap(t('staff.invite'));
  await draw('staff-invite');
  await phone.tap(t('staff.sendInvite'));
  await draw('staff-invite-refused');
  await phone.tap(t('common.back'));
  await inviteClerk(phone, {
    phone: CLERK,
    name: 'Hamza',
    may: ['sell', 'collect', 'parties'],
  });
  await inviteClerk(phone, {phone: '+923450000012', may: ['sell']});
  await inviteClerk(phone, {
    phone: '+923450000013',
    name: LONGEST_NAME,
    may: ['sell', 'collect', 'parties', 'stock', 'reports', 'editDelete'],
  });

  const clerk = await newPhone();
  await clerk.signIn(CLERK);
  await clerk.sees(t('staff.stay'));
  await draw('staff-joined', clerk);
  await clerk.tap(t('staff.stay'), t('tabs.more'), t('staff.leave'));
  await draw('staff-leave', clerk);

  await phone.restart();
  await openStaff(phone);
  await draw('staff');
  await phone.tap(`${LONGEST_NAME}…`, t('staff.remove'));
  await draw('staff-remove-longest');
  await phone.tap(t('common.cancel'), t('common.back'), 'Hamza…');
  await setPermissions(phone, ['sell']);
  await draw('staff-member');
  await phone.tap(t('common.save'));
  await draw('staff-take-away');
  await phone.tap(t('common.cancel'), t('staff.remove'));
  await draw('staff-remove');
  await phone.tap(
    t('common.cancel'),
    t('common.back'),
    t('common.discard'),
    `${t('staff.phones')}…`,
  );
  await draw('staff-phones');
  await phone.tap(t('settings.signOut'));
  await draw('staff-phone-sign-out');
  await phone.tap(t('common.cancel'), t('common.back'));
  await phone.set({airplane: true});
  await phone.sees(t('staff.offlineTitle'));
  await draw('staff-offline');

  await phone.set({airplane: false});
  await phone.restart();
  await phone.page.route('**/members', () => {});
  await openStaff(phone);
  await drawAsItIs('staff-loading');
  await phone.restart();
  await phone.page.route('**/members', route =>
    route.fulfill({status: 503, json: {code: 'unavailable'}}),
  );
  await openStaff(phone);
  await phone.sees(t('common.retry'));
  await draw('staff-server-down');
};
