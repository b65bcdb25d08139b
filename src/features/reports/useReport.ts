import {useIsFocused} from '@react-navigation/native';
import {useMemo} from 'react';

import {reportView} from '@documents/reports';
import type {ReportView} from '@documents/reports/view';
import {wordingFor, type Wording} from '@documents/wording';
import type {Period} from '@domain/days';
import type {ReportName} from '@domain/reports';
import {readReport} from '@/data/reports';
import {useOpenShop} from '@/hooks/useBooks';
import {useRead, type Reading} from '@/hooks/useRead';
import {useLanguage} from '@/hooks/useWords';

export function useWording(): Wording {
  const {shop, today} = useOpenShop();
  const language = useLanguage();
  return useMemo(
    () => wordingFor(language, shop, today),
    [language, shop, today],
  );
}

/** A report in the app's language. It is read only while its screen shows, so that it never slows a sale. */
export function useReport(
  name: ReportName,
  period: Period,
): Reading<ReportView> {
  const wording = useWording();
  const {data, error, refetch} = useRead(
    ['report', name, period],
    books => readReport(books, name, period),
    {
      enabled: useIsFocused(),
      keepPrevious: true,
    },
  );
  const view = useMemo(
    () => data && reportView(data, wording),
    [data, wording],
  );
  return {data: view, error, refetch};
}
