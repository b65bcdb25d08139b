import {useMemo} from 'react';

import {reportView} from '@documents/reports';
import type {ReportView} from '@documents/reports/view';
import type {Period} from '@domain/days';
import type {ReportName} from '@domain/reports';
import {readReport} from '@/data/reports';
import {useRead, type Reading} from '@/hooks/useRead';
import {useWording} from '@/hooks/useWording';

/** A report in the app's language. */
export function useReport(
  name: ReportName,
  period: Period,
): Reading<ReportView> {
  const wording = useWording();
  const {data, error, refetch} = useRead(
    ['report', name, period],
    books => readReport(books, name, period),
    {
      keepPrevious: true,
    },
  );
  const view = useMemo(
    () => data && reportView(data, wording),
    [data, wording],
  );
  return {data: view, error, refetch};
}
