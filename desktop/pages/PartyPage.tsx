import {useMemo, useState, type ReactNode} from 'react';

import {bucketsChart} from '@documents/reports/ageing';
import {toneOf} from '@documents/reports/parts';
import {statementPaper} from '@documents/statement/paper';
import {wordingFor} from '@documents/wording';
import {bySide} from '@domain/accountRows';
import {ageingOn} from '@domain/ageing';
import {balanceOn} from '@domain/balances';
import type {Language} from '@domain/languages';
import {statementSourceIn} from '@domain/ledger';
import type {Party} from '@domain/records';
import {statementOf} from '@domain/statement';
import {PERIOD_NAMES, periodFor, USUAL_PERIOD} from '@domain/statementPeriods';
import {balanceSentence} from '@i18n/describe';
import {useBooks} from '../books';
import {ChartCard} from '../components/Charts';
import {LanguageChips} from '../components/Chips';
import {ListExports} from '../components/Exports';
import {Figures} from '../components/Figures';
import {DeadEnd, Page} from '../components/Page';
import {PaperButton} from '../components/PaperButton';
import {PeriodBar, usePeriod} from '../components/PeriodBar';
import {Table} from '../components/Table';
import {timelineListing} from '../listings/parties';

function StatementCard({party}: {party: Party}): ReactNode {
  const {t, ledger, today, language: pageLanguage} = useBooks();
  const source = statementSourceIn(ledger, party, today);
  const chosen = usePeriod(
    PERIOD_NAMES.map(value => ({value, label: t(`statements.${value}`)})),
    USUAL_PERIOD,
    name => periodFor(source, name),
  );
  const [asked, setLanguage] = useState<Language | null>(null);
  const language = asked ?? party.language ?? pageLanguage;
  return (
    <section className="card statement">
      <h2>{t('statements.title')}</h2>
      <PeriodBar {...chosen} />
      <div className="toolbar">
        <LanguageChips
          label={t('statements.language')}
          value={language}
          onChange={setLanguage}
        />
        {!chosen.problem && (
          <PaperButton
            label={t('statements.open')}
            make={logo =>
              statementPaper(
                statementOf(source, chosen.period),
                wordingFor(language, ledger.shop, today),
                logo,
              )
            }
          />
        )}
      </div>
    </section>
  );
}

function Account({party}: {party: Party}): ReactNode {
  const books = useBooks();
  const {t, format, ledger, today, can} = books;
  const timeline = useMemo(() => timelineListing(books, party), [books, party]);
  const balance = balanceOn(party, ledger.entriesOf(party), today);
  const {buckets, pastDue} = ageingOn(party, ledger.entriesOf(party), today);
  return (
    <Page
      title={party.name}
      subtitle={format.parts(
        t(`ledger.${party.type}`),
        party.phone && format.phone(party.phone),
      )}
      actions={
        <ListExports
          title={t('entry.account')}
          listing={timeline}
          narrowedTo={party.name}
        />
      }>
      <Figures
        figures={[
          {
            name: balanceSentence(party, balance, t),
            amount: format.money(Math.abs(balance)),
            tone: toneOf(balance),
          },
          {
            name: t('ledger.pastDue'),
            amount: format.money(Math.abs(pastDue)),
            tone: pastDue === 0 ? undefined : 'late',
          },
          {name: t('parties.creditDays'), amount: String(party.creditDays)},
        ]}
      />
      <div className="columns">
        {bySide(party.type, balance) > 0 && (
          <ChartCard chart={bucketsChart(books, t('paper.ageing'), buckets)} />
        )}
        {can('manageParties') && <StatementCard party={party} />}
      </div>
      <Table
        listing={timeline}
        empty={{
          icon: 'bills',
          title: t('parties.noEntriesTitle'),
          message: t('parties.noEntriesBody'),
        }}
      />
    </Page>
  );
}

export function PartyPage({id}: {id: string}): ReactNode {
  const party = useBooks().ledger.parties.find(each => each.id === id);
  return party ? <Account party={party} /> : <DeadEnd why="server.not_found" />;
}
