import type {ReactNode} from 'react';

import type {Translate} from '@i18n/translate';
import {ask} from '@/store/dialog';
import {RowGroup} from '../ui/Card';

/** Shows the row of what the book already has, which the one being saved may repeat. */
export function askToSaveAnyway(
  t: Translate,
  message: string,
  earlier: ReactNode,
): Promise<boolean> {
  return ask({
    title: t('ledger.duplicateTitle'),
    message,
    detail: <RowGroup>{earlier}</RowGroup>,
    yes: t('common.saveAnyway'),
  });
}
