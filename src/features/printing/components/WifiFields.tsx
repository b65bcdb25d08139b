import type {ReactNode} from 'react';
import {useFormContext} from 'react-hook-form';

import {LineField} from '@/components/form/fields';
import {useWords} from '@/hooks/useWords';
import type {TypedPrinter} from '../printerForm';

export function WifiFields(): ReactNode {
  const t = useWords();
  const {control} = useFormContext<TypedPrinter>();
  return (
    <>
      <LineField
        control={control}
        name="host"
        label={t('printing.host')}
        hint={t('printing.hostHint')}
        placeholder="192.168.1.50"
        inputMode="decimal"
        alwaysLtr
      />
      <LineField
        control={control}
        name="port"
        label={t('printing.port')}
        inputMode="numeric"
        alwaysLtr
      />
    </>
  );
}
