import type {Member} from '@domain/members';
import {removeMember} from '@/api/staff';
import {addDealing, addParty, openParty} from '../../driver/parties';
import type {Phone} from '../../driver/Phone';
import {addClerk} from '../../driver/staff';
import {apiOf, cutRestoreAfter, editLatestGave} from '../../driver/sync';
import {LOGINS} from '../../logins';
import {LARGEST_AMOUNT, LONGEST_NAME} from '../../sample/extremes';
import type {Stage, Tour} from '../tour';

const HOUR = 3_600_000;

async function restore({phone, t, draw}: Stage): Promise<void> {
  await cutRestoreAfter(phone, 640);
  await phone.signIn(LOGINS.owner.phone);
  await phone.sees(t('sync.restoreOffline'));
  await draw('restore');
  await phone.page.unrouteAll();
  await phone.restart();
  await phone.tap(t('sync.backedUp'));
  await draw('backup');
  await phone.tap(t('common.back'));
}

async function conflict({phone, t, draw}: Stage, clerk: Phone): Promise<void> {
  await addParty(phone, {name: LONGEST_NAME});
  await addDealing(phone, 'gave', '375');
  await openParty(clerk, LONGEST_NAME);
  await clerk.control(`${t('ledger.youGave')} ${t('ledger.goods')}…`).waitFor();
  await clerk.set({airplane: true});
  await editLatestGave(clerk, '999,999,998.99');
  await draw('offline', clerk);
  await editLatestGave(phone, LARGEST_AMOUNT);
  await clerk.set({airplane: false});
  await clerk.sees(t('sync.conflictTitle'));
  await draw('conflict-notice', clerk);
  await clerk.tap(t('sync.conflictTitle'));
  await draw('conflict', clerk);
  await clerk.tap(t('common.back'));
}

/** The clerk is on a party's screen. */
async function removal(
  {phone, t, draw}: Stage,
  clerk: Phone,
  member: Member,
): Promise<void> {
  await clerk.set({airplane: true, clockOffset: 3 * HOUR});
  await clerk.tap(t('statements.open'));
  await draw('statement-stale', clerk);
  await clerk.tap(t('common.back'));
  await addDealing(clerk, 'got', LARGEST_AMOUNT);
  await clerk.tap(
    t('common.back'),
    t('tabs.home'),
    t('sync.toSend', {number: 1}),
  );
  await draw('backup-offline', clerk);
  await removeMember(await apiOf(phone), member.id);
  await clerk.set({airplane: false});
  await clerk.sees(t('sync.removedBody'));
  await draw('removed', clerk);
  await clerk.tap(t('common.done'));
  await draw('removed-done', clerk);
}

async function refusals({phone, t, draw}: Stage): Promise<void> {
  await phone.set({clockOffset: 365 * 24 * HOUR});
  await phone.restart();
  await openParty(phone, LONGEST_NAME);
  await addDealing(phone, 'got', LARGEST_AMOUNT);
  await addDealing(phone, 'gave', '250');
  await phone.sees(t('sync.refused', {count: 2}));
  await draw('wrong-date');
  await phone.set({clockOffset: 0});
  await phone.restart();
  await phone.tap(t('sync.refused', {count: 2}));
  await draw('refused');
  await phone.control(t('common.discard')).scrollIntoViewIfNeeded();
  await draw('refused-change');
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
}

export const tour: Tour = async stage => {
  await restore(stage);
  const member = await addClerk(stage.phone, {
    phone: '+923450000011',
    name: LONGEST_NAME,
    may: ['sell', 'collect', 'parties', 'editDelete'],
  });
  const clerk = await stage.newPhone();
  await clerk.signIn(member.phone);
  await conflict(stage, clerk);
  await removal(stage, clerk, member);
  await refusals(stage);
};
