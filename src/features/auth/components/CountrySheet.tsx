import type {ReactNode} from 'react';

import {callingCode} from '@domain/phone';
import {HOME_CURRENCIES, type HomeCountry} from '@domain/regions';
import {isolate} from '@i18n/translate';
import {RowGroup} from '@/components/ui/Card';
import {OptionRow} from '@/components/ui/OptionRow';
import {Sheet} from '@/components/ui/Sheet';
import {Text} from '@/components/ui/Text';
import {useLanguage, useWords} from '@/hooks/useWords';

const COUNTRIES = Object.keys(HOME_CURRENCIES) as HomeCountry[];

interface Props {
  country: string;
  /** With the country that now stands, changed or not. */
  onDone(country: string): void;
}

export function CountrySheet({country, onDone}: Props): ReactNode {
  const t = useWords();
  const language = useLanguage();
  return (
    <Sheet title={t('auth.country')} onClose={() => onDone(country)}>
      <RowGroup>
        {COUNTRIES.map(each => (
          <OptionRow
            key={each}
            label={t(`auth.country${each}`)}
            detail={isolate(callingCode(each), language)}
            chosen={each === country}
            onPress={() => onDone(each)}
          />
        ))}
      </RowGroup>
      <Text size="caption" tone="muted">
        {t('auth.countryOther')}
      </Text>
    </Sheet>
  );
}
