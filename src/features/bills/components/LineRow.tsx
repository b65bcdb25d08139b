import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import type {PropsWithChildren, ReactNode} from 'react';
import {Pressable, View} from 'react-native';

import {withQuantity} from '@domain/bills';
import {ONE_UNIT} from '@domain/quantity';
import type {Line} from '@domain/records';
import {Icon} from '@/components/ui/Icon';
import {Text} from '@/components/ui/Text';
import {useFormat} from '@/hooks/useBooks';
import {useWords} from '@/hooks/useWords';

interface Props {
  line: Line;
  unit: string;
  onOpen(line: Line): void;
  onChange(line: Line): void;
  onRemove(line: Line): void;
}

/** A line of the bill being written. Figures too long to share the row drop below it. */
export function LineRow({
  line,
  unit,
  onOpen,
  onChange,
  onRemove,
}: Props): ReactNode {
  const t = useWords();
  const format = useFormat();
  const name = line.description;
  const price = format.money(line.unitPrice);
  const quantity = format.quantity(line.qty, unit);
  const total = format.amount(line.lineTotal);
  const open = (): void => onOpen(line);
  const step = (by: number): void =>
    onChange(withQuantity(line, line.qty + by));

  return (
    <View className="flex-row flex-wrap items-center justify-end gap-x-2 px-4 py-2.5">
      <Pressable
        role="button"
        onPress={open}
        className="min-h-11 shrink grow basis-16 justify-center active:opacity-60">
        <Text size="strong" numberOfLines={3}>
          {name}
        </Text>
        <Text size="caption" tone="muted">
          {unit ? t('bills.pricePer', {price, unit}) : price}
        </Text>
      </Pressable>
      <View className="flex-row overflow-hidden rounded-xl border border-border">
        {line.qty > ONE_UNIT ? (
          <StepperKey
            label={t('bills.oneLess', {name})}
            onPress={() => step(-ONE_UNIT)}>
            <Icon glyph={Minus} size={18} />
          </StepperKey>
        ) : (
          <StepperKey
            label={t('bills.removeLine', {name})}
            onPress={() => onRemove(line)}>
            <Icon glyph={Trash} size={18} tone="muted" />
          </StepperKey>
        )}
        <StepperKey label={quantity} onPress={open}>
          <Text size="label">{quantity}</Text>
        </StepperKey>
        <StepperKey
          label={t('bills.oneMore', {name})}
          onPress={() => step(ONE_UNIT)}>
          <Icon glyph={Plus} size={18} />
        </StepperKey>
      </View>
      <Pressable
        role="button"
        aria-label={`${t('bills.changeLine', {name})}: ${total}`}
        onPress={open}
        className="min-h-11 min-w-11 items-end justify-center active:opacity-60">
        <Text size="strong">{total}</Text>
      </Pressable>
    </View>
  );
}

function StepperKey({
  label,
  onPress,
  children,
}: PropsWithChildren<{label: string; onPress(): void}>): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={onPress}
      className="min-h-11 min-w-11 items-center justify-center active:bg-pressed">
      {children}
    </Pressable>
  );
}
