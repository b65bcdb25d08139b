import {SELL_ONLY} from '@domain/members';
import {changeMember, fetchMembers, removeMember} from '@/api/staff';
import {addDealing, openParty} from '../../driver/parties';
import {apiOf, cutRestoreAfter, editLatestGave} from '../../driver/sync';
import {LOGINS} from '../../logins';
import type {Tour} from '../tour';

const HOUR = 3_600_000;

export const tour: Tour = async ({phone, t, newPhone, draw}) => {
  await cutRestoreAfter(phone, 640);
  await phone.signIn(LOGINS.owner.phone);
  await phone.sees(t('sync.restoreOffline'));
  await draw('restore');
  await phone.page.unrouteAll();
  await phone.restart();
  await phone.tap(t('sync.backedUp'));
  await draw('backup');
  await phone.tap(t('common.back'));

  const api = await apiOf(phone);
  const [member] = (await fetchMembers(api)).filter(
    ({role}) => role === 'staff',
  );
  await changeMember(api, member.id, {
    ...member,
    perms: {...SELL_ONLY, collect: true, parties: true, editDelete: true},
  });
  await openParty(phone, 'Bilal');
  await addDealing(phone, 'gave', '375');
  const clerk = await newPhone();
  await clerk.signIn(member.phone);
  await openParty(clerk, 'Bilal');
  await clerk.set({airplane: true});
  await editLatestGave(clerk, '400');
  await draw('offline', clerk);
  await editLatestGave(phone, '500');
  await clerk.set({airplane: false});
  await clerk.sees(t('sync.conflictTitle'));
  await draw('conflict-notice', clerk);
  await clerk.tap(t('sync.conflictTitle'));
  await draw('conflict', clerk);

  await clerk.set({airplane: true, clockOffset: 3 * HOUR});
  await clerk.tap(t('common.back'), t('statements.open'));
  await draw('statement-stale', clerk);
  await clerk.tap(t('common.back'));
  await addDealing(clerk, 'got', '1200');
  await removeMember(api, member.id);
  await clerk.set({airplane: false});
  await clerk.sees(t('sync.removedBody'));
  await draw('removed', clerk);
  await clerk.tap(t('common.done'));
  await draw('removed-done', clerk);

  await phone.set({clockOffset: 365 * 24 * HOUR});
  await phone.restart();
  await openParty(phone, 'Bilal');
  await addDealing(phone, 'gave', '999999999');
  await addDealing(phone, 'got', '250');
  await phone.sees(t('sync.refused', {count: 2}));
  await draw('wrong-date');
  await phone.set({clockOffset: 0});
  await phone.restart();
  await phone.tap(t('sync.refused', {count: 2}));
  await draw('refused');
  await phone.tap(t('common.discard'));
  await draw('refused-discard');

  await phone.tap(
    t('common.cancel'),
    t('common.back'),
    t('tabs.more'),
    `${t('settings.signOut')}…`,
  );
  await draw('sign-out-unsent');
  await phone.tap(t('settings.signOut'));
  await draw('sign-in-unsent');
};
