import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useRef} from 'react';

import type {MessageKey} from '@i18n/messages';
import type {Translate} from '@i18n/translate';
import {ask} from '@/store/dialog';
import {useWords} from './useWords';

export function askToDiscard(
  t: Translate,
  title: MessageKey = 'common.discardTitle',
): Promise<boolean> {
  return ask({
    title: t(title),
    message: t('common.discardBody'),
    yes: t('common.discard'),
    no: t('common.keepEditing'),
    danger: true,
  });
}

/** Asks before a screen with unsaved typing is left. Call the result once it is saved, to leave without asking. */
export function useLeaveGuard(unsaved: boolean): () => void {
  const t = useWords();
  const navigation = useNavigation();
  const released = useRef(false);

  usePreventRemove(unsaved, async ({data}) => {
    if (released.current || (await askToDiscard(t)))
      navigation.dispatch(data.action);
  });
  return () => {
    released.current = true;
  };
}
