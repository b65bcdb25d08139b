import type {ReactNode} from 'react';
import {View} from 'react-native';

import {Text} from '@/components/ui/Text';
import {ValueRow} from '@/components/ui/ValueRow';
import type {DetailedEntry} from '@/data/entryHistory';
import {useFormat} from '@/hooks/useBooks';
import {useWords} from '@/hooks/useWords';
import {lineSum} from '../entryChanges';
import {ReceiptPart} from './ReceiptPart';

/** A saved bill's lines and sums. */
export function ReceiptLines({bill}: {bill: DetailedEntry}): ReactNode {
  const t = useWords();
  const format = useFormat();
  const {lines, discount, total, paid} = bill;
  return (
    <>
      {lines.length > 0 && (
        <ReceiptPart>
          {lines.map((line, at) => (
            <View
              key={line.id}
              accessible
              className="flex-row flex-wrap justify-end gap-x-3">
              <View className="shrink grow basis-44">
                <Text>{line.description}</Text>
                <Text size="caption" tone="muted">
                  {lineSum(bill, at, format)}
                </Text>
              </View>
              <Text size="strong">{format.amount(line.lineTotal)}</Text>
            </View>
          ))}
        </ReceiptPart>
      )}
      <ReceiptPart>
        {discount > 0 && (
          <>
            <ValueRow
              label={t('entry.subtotal')}
              value={format.amount(total + discount)}
            />
            <ValueRow
              label={t('ledger.discount')}
              value={format.amount(-discount)}
            />
          </>
        )}
        <ValueRow bold label={t('bills.total')} value={format.money(total)} />
        {paid > 0 && (
          <ValueRow
            label={format.parts(t('entry.paid'), bill.walletName)}
            value={format.money(paid)}
          />
        )}
        {paid < total && (
          <ValueRow
            label={t('ledger.onCredit')}
            value={format.money(total - paid)}
          />
        )}
      </ReceiptPart>
    </>
  );
}
