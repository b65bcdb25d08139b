import {
  StackActions,
  useIsFocused,
  useNavigation,
} from '@react-navigation/native';
import FileText from 'lucide-react-native/icons/file-text';
import {useMemo, useState, type ReactNode} from 'react';

import {reportView} from '@documents/reports';
import {reportPaper} from '@documents/reports/paper';
import type {Listing, ListingRow, ReportView} from '@documents/reports/view';
import type {Period} from '@domain/days';
import type {ReportName} from '@domain/reports';
import {readLogo} from '@/components/sharing/readLogo';
import {usePdf} from '@/components/sharing/usePdf';
import {useStatementSharing} from '@/components/sharing/useStatementSharing';
import {Blank} from '@/components/ui/Blank';
import {Button} from '@/components/ui/Button';
import {Card, DarkCard} from '@/components/ui/Card';
import {List} from '@/components/ui/List';
import {Screen} from '@/components/ui/Screen';
import {SectionTitle} from '@/components/ui/SectionTitle';
import {readReport} from '@/data/reports';
import {useCan, useOpenShop} from '@/hooks/useBooks';
import {useServices} from '@/hooks/useServices';
import {useWording} from '@/hooks/useWording';
import {LeadFigures} from '../components/LeadFigures';
import {MovesSheet, type AskedMoves} from '../components/MovesSheet';
import {ReportChart} from '../components/ReportChart';
import {ReportRow} from '../components/ReportRow';
import {REPORTS} from '../reports';
import {useReport} from '../useReport';

/** With no row, it is the listing's title. */
interface Line {
  listing: Listing;
  row?: ListingRow;
}

function linesOf(view: ReportView): Line[] {
  return view
    .listings()
    .flatMap(listing => [
      {listing},
      ...listing.rows.map(row => ({listing, row})),
    ]);
}

function ReportScreen({
  name,
  period,
}: {
  name: ReportName;
  period: Period;
}): ReactNode {
  const wording = useWording();
  const {t} = wording;
  const can = useCan();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const {books, shop, today} = useOpenShop();
  const {photoFiles} = useServices();
  const statements = useStatementSharing();
  const [moves, setMoves] = useState<AskedMoves | null>(null);

  const reading = useReport(name, period);
  const view = reading.error ? undefined : reading.data;
  const lines = useMemo(() => view && linesOf(view), [view]);
  const pdf = usePdf(async () => ({
    paper: reportPaper(
      reportView(await readReport(books, name, period), wording),
      {shop, today, logo: await readLogo(photoFiles, shop)},
      wording,
    ),
  }));

  function open({behind, cells}: ListingRow): void {
    switch (behind?.kind) {
      case 'party':
        return navigation.navigate('Party', {partyId: behind.id});
      case 'item':
        return navigation.navigate('Item', {itemId: behind.id});
      case 'month':
        return navigation.dispatch(
          StackActions.push('CashFlowReport', behind.period),
        );
      case 'moves':
        return setMoves({title: cells[0].text, filter: behind.filter});
    }
  }

  function renderLine({listing, row}: Line): ReactNode {
    if (!row) return <SectionTitle title={listing.title} />;
    const {behind} = row;
    const hasStatement =
      name === 'ageing' && behind?.kind === 'party' && can('manageParties');
    return (
      <ReportRow
        listing={listing}
        row={row}
        onOpen={() => open(row)}
        onShareStatement={
          hasStatement
            ? () => statements.toWhatsApp.run({partyId: behind.id})
            : undefined
        }
      />
    );
  }

  const header = view && (
    <>
      <DarkCard>
        <LeadFigures dark figures={view.figures} />
      </DarkCard>
      {view.charts.map(chart => (
        <Card key={chart.title}>
          <ReportChart chart={chart} />
        </Card>
      ))}
      {view.empty && <Blank icon={REPORTS[name].icon} {...view.empty} />}
    </>
  );
  const exportPdf = view && (
    <Button
      icon={FileText}
      label={t('reports.exportPdf')}
      busy={pdf.busy}
      onPress={pdf.run}
    />
  );

  return (
    <Screen
      fixed
      title={t(`reports.${name}`)}
      subtitle={view?.when}
      footer={exportPdf}>
      <List
        reading={reading}
        rows={lines}
        keyOf={({listing, row}) => row?.key ?? listing.title}
        renderRow={renderLine}
        header={header}
        empty={null}
      />
      {moves && isFocused && (
        <MovesSheet {...moves} onClose={() => setMoves(null)} />
      )}
    </Screen>
  );
}

export function reportScreen(
  name: ReportName,
): (props: {route: {params: Period}}) => ReactNode {
  return ({route}) => <ReportScreen name={name} period={route.params} />;
}
