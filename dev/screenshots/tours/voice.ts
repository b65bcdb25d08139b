import {addParty} from '../../driver/parties';
import {holdAndSay, typeSentence} from '../../driver/voice';
import {LOGINS} from '../../logins';
import {LARGEST_AMOUNT, LONGEST_NAME} from '../../sample/extremes';
import type {Tour} from '../tour';

export const tour: Tour = async ({phone, t, draw}) => {
  await phone.signIn(LOGINS.owner.phone);
  await phone.tap(t('home.voice'));
  await phone.sees(t('voice.prompt'));
  await draw('voice');
  await holdAndSay(phone, t('voice.exampleGave'));
  await draw('voice-listening');
  await phone.page.mouse.up();
  await phone.sees(t('voice.draftTitle'));
  await draw('voice-draft');
  await phone.tap(t('common.back'), t('common.discard'), t('home.voice'));

  await phone.set({airplane: true});
  await phone.tap(t('voice.hold'));
  await draw('voice-offline');
  await phone.set({airplane: false, speechLanguageMissing: true});
  await phone.tap(t('voice.hold'));
  await draw('voice-language-missing');
  await phone.set({microphoneRefused: true});
  await phone.tap(t('voice.hold'));
  await draw('voice-refused');
  await phone.tap(t('voice.typeInstead'));
  await draw('voice-typing');
  await typeSentence(phone, t('voice.exampleGoods'));
  await draw('voice-item');
  await phone.tap(t('common.tryAgain'));
  await typeSentence(phone, 'Tariq 480');
  await phone.tap(t('voice.confirm'));
  await draw('voice-unsaid');
  await phone.tap(t('common.back'), t('common.discard'));

  await addParty(phone, {name: LONGEST_NAME});
  await phone.sees(t('ledger.nothingDue'));
  await phone.tap(
    t('common.back'),
    t('tabs.home'),
    t('home.voice'),
    t('voice.typeInstead'),
  );
  await typeSentence(phone, `Ali ne ${LARGEST_AMOUNT} diye`);
  await draw('voice-candidates');
  await phone.tap('Ali Muhammad…');
  await draw('voice-long');
};
