import {useState, type ReactNode} from 'react';
import {View} from 'react-native';

import type {Period} from '@domain/days';
import {SEARCH_KINDS, type SearchFilters} from '@/data/search';
import {useFormat} from '@/hooks/useBooks';
import {useWords} from '@/hooks/useWords';
import {ChoiceFilter} from './ChoiceFilter';
import {DatesSheet} from './DatesSheet';
import {NarrowingChip} from './NarrowingChip';

interface Props {
  filters: SearchFilters;
  onChange(filters: SearchFilters): void;
}

export function FilterBar({filters, onChange}: Props): ReactNode {
  const t = useWords();
  const format = useFormat();
  const [choosingDates, setChoosingDates] = useState(false);

  function chooseDates(period: Period | undefined): void {
    setChoosingDates(false);
    onChange({...filters, period});
  }

  return (
    <View className="flex-row flex-wrap gap-x-1.5">
      <ChoiceFilter
        title={t('search.kind')}
        anyLabel={t('search.anyKind')}
        choices={SEARCH_KINDS.map(value => ({
          value,
          label: t(`ledger.${value}`),
        }))}
        value={filters.kind}
        onChange={kind => onChange({...filters, kind})}
      />
      <NarrowingChip
        chooses={t('search.dates')}
        label={
          filters.period ? format.period(filters.period) : t('search.anyDate')
        }
        on={filters.period !== undefined}
        onPress={() => setChoosingDates(true)}
      />
      <NarrowingChip
        label={t('search.hasPhoto')}
        on={filters.hasPhoto === true}
        onPress={() => onChange({...filters, hasPhoto: !filters.hasPhoto})}
      />
      {choosingDates && (
        <DatesSheet
          period={filters.period}
          onChoose={chooseDates}
          onClose={() => setChoosingDates(false)}
        />
      )}
    </View>
  );
}
