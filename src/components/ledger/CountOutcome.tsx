import type {ReactNode} from 'react';

import {useWords} from '@/hooks/useWords';
import {Text} from '../ui/Text';
import {ValueRow} from '../ui/ValueRow';
import {Outcome} from './Outcome';

interface Props {
  inBook: number;
  /** Undefined until a number is typed. */
  counted?: number;
  write(figure: number): string;
}

/** How a count of stock or cash differs from the book. */
export function CountOutcome({inBook, counted, write}: Props): ReactNode {
  const t = useWords();
  const extra = (counted ?? inBook) - inBook;
  return (
    <Outcome>
      <ValueRow label={t('cashbook.inBook')} value={write(inBook)} />
      {extra < 0 && (
        <ValueRow
          label={t('cashbook.short')}
          value={write(-extra)}
          tone="error"
        />
      )}
      {extra > 0 && (
        <ValueRow
          label={t('cashbook.extra')}
          value={write(extra)}
          tone="good"
        />
      )}
      {counted === inBook && (
        <Text size="strong" tone="good">
          {t('cashbook.tallies')}
        </Text>
      )}
    </Outcome>
  );
}
