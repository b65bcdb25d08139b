import type {ReactNode} from 'react';
import {View} from 'react-native';

import {useWords} from '@/hooks/useWords';
import type {TransportName} from '@/services/printers';
import {Button} from '../ui/Button';
import {Sheet} from '../ui/Sheet';
import {Text} from '../ui/Text';
import {TextButton} from '../ui/TextButton';
import type {Trouble} from './printQueue';
import {useRemedy} from './useRemedy';

export interface FailedPrint {
  trouble: Trouble;
  transport: TransportName;
  onRetry(): void;
}

export interface OtherWays {
  onSavePdf?(): void;
  onChangePrinter?(): void;
}

/** Says why a receipt did not print, and offers what can be done. */
export function TroubleSheet({
  trouble,
  transport,
  onRetry,
  onSavePdf,
  onChangePrinter,
  onClose,
}: FailedPrint & OtherWays & {onClose(): void}): ReactNode {
  const t = useWords();
  const closeAnd = (next: () => void) => (): void => {
    onClose();
    next();
  };
  const remedy = useRemedy(trouble, closeAnd(onRetry));

  return (
    <Sheet title={t(`printing.${trouble}`)} onClose={onClose}>
      <Text tone="label">
        {t(
          trouble === 'notFound'
            ? `printing.check_${transport}`
            : `printing.${trouble}Help`,
        )}
      </Text>
      <View className="gap-2">
        {remedy && <Button {...remedy} />}
        <Button
          look={remedy ? 'secondary' : 'primary'}
          label={t('common.retry')}
          onPress={closeAnd(onRetry)}
        />
        {onSavePdf && (
          <Button
            look="secondary"
            label={t('printing.savePdf')}
            onPress={closeAnd(onSavePdf)}
          />
        )}
        {onChangePrinter && (
          <TextButton
            label={t('printing.settings')}
            onPress={closeAnd(onChangePrinter)}
          />
        )}
      </View>
    </Sheet>
  );
}
