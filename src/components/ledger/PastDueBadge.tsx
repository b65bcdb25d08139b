import type {ReactNode} from 'react';

import type {Paisa} from '@domain/money';
import {useFormat} from '@/hooks/useBooks';
import {useWords} from '@/hooks/useWords';
import {Badge} from '../ui/Badge';

/** With nothing past due, it draws nothing. */
export function PastDueBadge({pastDue}: {pastDue: Paisa}): ReactNode {
  const t = useWords();
  const {money} = useFormat();
  if (pastDue === 0) return null;
  const amount = money(Math.abs(pastDue));
  return <Badge wash="late" text={t('ledger.amountPastDue', {amount})} />;
}
