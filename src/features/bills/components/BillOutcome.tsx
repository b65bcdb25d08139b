import type {ReactNode} from 'react';

import {PARTY_TYPE_OF} from '@domain/bills';
import type {Wallet} from '@domain/records';
import {shortName} from '@/components/ledger/shortName';
import {ValueRow} from '@/components/ui/ValueRow';
import {useFormat} from '@/hooks/useBooks';
import {useWords} from '@/hooks/useWords';
import {figuresOf, type TypedBill} from '../billForm';

interface Props {
  bill: TypedBill;
  wallets: Wallet[];
  partyName?: string;
}

/** The one figure to check before Save: the credit, the change, or else the total. */
export function BillOutcome({bill, wallets, partyName}: Props): ReactNode {
  const t = useWords();
  const format = useFormat();
  const {kind} = bill;
  const name = shortName(partyName ?? t(`ledger.${PARTY_TYPE_OF[kind]}`));
  const {total, unpaid, change, onAccount} = figuresOf(bill);
  const wallet = wallets.find(each => each.id === bill.walletId);

  if (total === 0)
    return <ValueRow label={t('bills.total')} value={format.money(0)} />;
  if (unpaid > 0 && bill.partyId === null)
    return (
      <ValueRow
        label={t(`bills.unpaid_${kind}`)}
        value={format.money(unpaid)}
        tone="late"
      />
    );
  if (unpaid > 0)
    return (
      <ValueRow
        label={t(`bills.credit_${kind}`, {name})}
        value={format.money(unpaid)}
        tone={kind === 'sale' ? 'good' : 'bad'}
      />
    );
  if (onAccount > 0)
    return (
      <ValueRow
        label={t('bills.goesOnAccount', {name})}
        value={format.money(onAccount)}
      />
    );
  if (change > 0) {
    // The book has the change going back through the wallet that was paid.
    const label = format.parts(
      t(`bills.change_${kind}`),
      wallet?.kind !== 'cash' && wallet?.name,
    );
    return (
      <ValueRow bold label={label} value={format.money(change)} tone="accent" />
    );
  }
  return (
    <ValueRow
      label={format.parts(t('bills.paidInFull'), wallet?.name)}
      value={format.money(total)}
    />
  );
}
