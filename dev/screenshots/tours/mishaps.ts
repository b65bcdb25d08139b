import {addParty} from '../../driver/parties';
import {LOGINS} from '../../logins';
import type {Tour} from '../tour';

const saving: Tour = async ({phone, t, draw, drawAsItIs}) => {
  await addParty(phone, {name: '', phone: '12', opening: '12,50'});
  await draw('field-errors');
  await phone.type(t('common.name'), 'Bilal');
  await phone.type(t('common.phone'), '');
  await phone.type(t('ledger.openingBalance'), '1250');
  await phone.set({diskFull: true});
  await phone.tap(t('common.save'));
  await phone.sees(t('problems.diskFull'));
  await drawAsItIs('save-failed');
  await phone.set({diskFull: false});
  await phone.tap(t('common.save'));
  await phone.sees(t('ledger.youGave'));
  await drawAsItIs('saved');
};

const readingUnderASheet: Tour = async ({phone, t, draw}) => {
  await phone.tap(t('ledger.youGot'));
  await phone.type(t('common.amount'), '250');
  await phone.set({readsFail: true});
  await phone.setDay('2099-01-01');
  await phone.sees(t('problems.loadFailedTitle'));
  await draw('sheet-read-failed');
  await phone.set({readsFail: false, clockOffset: 0});
  await phone.tap(t('common.retry'), t('common.save'), t('common.back'));
};

const reading: Tour = async ({phone, t, draw, drawAsItIs}) => {
  await phone.type(t('parties.search'), 'Zahid');
  await draw('no-match');

  await phone.set({readsStall: true});
  await phone.tap(t('tabs.items'));
  await drawAsItIs('loading');
  await phone.set({readsStall: false, readsFail: true});
  await phone.tap(t('tabs.cashbook'));
  await draw('read-failed');

  await phone.set({readsFail: false, namesGarbled: true});
  await phone.restart();
  await phone.tap(t('tabs.parties'));
  await phone.sees(t('problems.crashTitle'));
  await draw('screen-failed');
};

export const tour: Tour = async stage => {
  await stage.phone.signIn(LOGINS.newNumber.phone);
  await stage.phone.setUpShop('Karim Kiryana');
  for (const part of [saving, readingUnderASheet, reading]) await part(stage);
};
