import {useState, type ReactNode} from 'react';
import {View} from 'react-native';

import {freeLine} from '@domain/bills';
import {amountField} from '@domain/fields';
import {LIMITS} from '@domain/limits';
import {AmountField} from '@/components/form/fields';
import {RowGroup} from '@/components/ui/Card';
import {Notice} from '@/components/ui/Notice';
import {Text} from '@/components/ui/Text';
import {TextButton} from '@/components/ui/TextButton';
import {ValueRow} from '@/components/ui/ValueRow';
import {useOpenShop} from '@/hooks/useBooks';
import {useWords} from '@/hooks/useWords';
import {figuresOf, type BillForm, type TypedBill} from '../billForm';
import {changeBill} from '../useBillForm';

interface Props {
  form: BillForm;
  bill: TypedBill;
}

/** The discount and the total. A bill with no lines has its amount typed here. */
export function BillTotals({form, bill}: Props): ReactNode {
  const t = useWords();
  const {format} = useOpenShop();
  const [discounting, setDiscounting] = useState(bill.discount !== '');

  return (
    <>
      <RestOfAmount form={form} bill={bill} />
      <RowGroup>
        {bill.lines.length === 0 && (
          <View className="px-4 py-3">
            <AmountField
              control={form.control}
              name="amount"
              label={t('bills.onlyAmount')}
            />
          </View>
        )}
        {discounting ? (
          <View className="px-4 py-3">
            <AmountField
              control={form.control}
              name="discount"
              label={t('ledger.discount')}
              autoFocus={bill.discount === ''}
            />
          </View>
        ) : (
          <View className="flex-row items-center justify-between px-4 py-0.5">
            <Text tone="label">{t('ledger.discount')}</Text>
            <TextButton
              label={t('common.add')}
              name={t('bills.addDiscount')}
              onPress={() => setDiscounting(true)}
            />
          </View>
        )}
        <View className="px-4 py-3">
          <ValueRow
            bold
            label={t('bills.total')}
            value={format.money(figuresOf(bill).total)}
          />
        </View>
      </RowGroup>
    </>
  );
}

/** Lines take over from a typed amount. While they fall short of it, this offers to keep the rest. */
function RestOfAmount({form, bill}: Props): ReactNode {
  const t = useWords();
  const {books, format} = useOpenShop();
  const amount = amountField.safeParse(bill.amount).data ?? 0;
  const rest = amount - figuresOf(bill).subtotal;
  if (rest <= 0 || bill.lines.length >= LIMITS.linesInBill) return null;

  function addRest(): void {
    changeBill(form, {
      amount: '',
      lines: [
        ...bill.lines,
        freeLine(books.newId(), t('bills.otherGoods'), rest),
      ],
    });
  }

  return (
    <Notice
      wash="late"
      text={t('bills.shortOfAmount', {amount: format.money(amount)})}>
      <TextButton
        label={t('bills.addRest', {amount: format.money(rest)})}
        onPress={addRest}
      />
    </Notice>
  );
}
