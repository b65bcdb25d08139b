import type {ReactNode} from 'react';
import {View} from 'react-native';

import {balanceFigure} from '@documents/balanceWords';
import {
  dueWords,
  rowItems,
  rowRemark,
  rowTitle,
} from '@documents/statement/rowWords';
import type {AccountRow} from '@domain/accountRows';
import type {Unpaid} from '@domain/statement';
import {Text} from '@/components/ui/Text';
import {PaperLine, type PaperProps} from './paperParts';

export function PaperEntry({
  row,
  statement,
  wording,
}: PaperProps & {row: AccountRow}): ReactNode {
  const {t, format} = wording;
  const remark = rowRemark(row, wording);
  const items = rowItems(row, wording);
  const balance = balanceFigure(row.balance, wording);
  // Only a bill fills both columns: its total, and what was paid with it.
  const total = Math.max(row.billed, row.paid);
  const paidWithBill = Math.min(row.billed, row.paid);
  return (
    <PaperLine
      title={rowTitle(row, statement.party.type, wording)}
      amount={format.amount(total)}
      tone={row.paid > row.billed ? 'good' : 'ink'}
      detail={format.parts(
        format.day(row.date),
        paidWithBill > 0 &&
          t('ledger.amountPaid', {amount: format.amount(paidWithBill)}),
        row.walletName,
      )}
      underAmount={
        row.balance < 0 ? balance : t('paper.balanceIs', {amount: balance})
      }>
      {remark !== null && (
        <Text size="caption" tone="label">
          {remark}
        </Text>
      )}
      {items.length > 0 && (
        <View className="mt-1 gap-0.5 rounded-lg bg-ground px-2.5 py-1.5">
          {items.map((item, at) => (
            <View key={at} className="flex-row gap-2">
              <Text size="caption" tone="label" className="flex-1">
                {format.parts(item.name, item.sum)}
              </Text>
              <Text size="caption" tone="label">
                {item.amount}
              </Text>
            </View>
          ))}
        </View>
      )}
    </PaperLine>
  );
}

export function PaperUnpaid({
  unpaid,
  statement,
  wording,
}: PaperProps & {unpaid: Unpaid}): ReactNode {
  const {t, format} = wording;
  return (
    <PaperLine
      title={rowTitle(unpaid.row, statement.party.type, wording)}
      amount={format.amount(unpaid.left)}
      tone={unpaid.daysLate > 0 ? 'late' : 'ink'}
      detail={format.day(unpaid.row.date)}
      underAmount={`${t('paper.due')} ${dueWords(unpaid, wording)}`}
    />
  );
}
