import {LOGINS} from '../../logins';
import type {Tour} from '../tour';

export const tour: Tour = async ({phone, t, draw}) => {
  await phone.signIn(LOGINS.owner.phone);
  await phone.tap(
    t('tabs.parties'),
    t('statements.round'),
    t('statements.shareNext'),
  );
  await phone.sees(t('statements.shared'));
  await draw('statement-round');

  await phone.tap(t('common.back'), 'Bilal…', t('statements.toWhatsApp'));
  await phone.sees(t('statements.lastShared'));
  await draw('statement-shared');
  await phone.tap(t('statements.open'));
  await draw('statement');
  await phone.page.mouse.move(180, 300);
  await phone.page.mouse.wheel(0, 500);
  await draw('statement-rows');
  await phone.page.mouse.wheel(0, 50_000);
  await draw('statement-end');

  await phone.tap(`${t('statements.language')}:…`);
  await draw('statement-language');
  await phone.set({pdfFails: true});
  await phone.tap(t('common.close'), t('statements.pdf'));
  await phone.sees(t('statements.pdfFailedTitle'));
  await draw('statement-failed');
  await phone.tap(t('common.cancel'), t('statements.dates'));
  await phone.pickDay(t('statements.to'), '2020-01-01');
  await draw('statement-dates');
};
