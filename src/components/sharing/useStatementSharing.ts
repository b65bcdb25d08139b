import {useQueryClient} from '@tanstack/react-query';

import {
  noteSharedStatement,
  readSharedStatements,
  type SharedStatements,
} from '@/data/sharedStatements';
import {statementMessage} from '@documents/statement/message';
import {statementPaper} from '@documents/statement/paper';
import {wordingFor, type Wording} from '@documents/wording';
import {bySide} from '@domain/accountRows';
import type {Language} from '@domain/languages';
import {statementOf, type Statement} from '@domain/statement';
import {
  periodFor,
  USUAL_PERIOD,
  type PeriodChoice,
} from '@domain/statementPeriods';
import {readStatementSource} from '@/data/statements';
import {useBooks} from '@/hooks/useBooks';
import {refreshReads, useRead, type Reading} from '@/hooks/useRead';
import {useServices} from '@/hooks/useServices';
import {useTask, type Task} from '@/hooks/useTask';
import {useLanguage} from '@/hooks/useWords';
import {showFailure} from '@/store/toast';
import {readLogo} from './readLogo';
import {usePdf, type PdfJob} from './usePdf';

/** With only a party, it is their usual statement in their own language. */
export interface StatementRequest {
  partyId: string;
  period?: PeriodChoice;
  language?: Language;
}

type StatementSharing = Record<
  'toWhatsApp' | 'toShareSheet' | 'asMessage',
  Task<[StatementRequest]>
>;

export function useSharedStatements(): Reading<SharedStatements> {
  return useRead(['sharedStatements'], readSharedStatements);
}

/** The ways to send a statement. Each reads the books afresh, and notes what it handed over. */
export function useStatementSharing(): StatementSharing {
  const books = useBooks();
  const queries = useQueryClient();
  const appLanguage = useLanguage();
  const {photoFiles, sharing} = useServices();

  async function read({
    partyId,
    period = USUAL_PERIOD,
    language,
  }: StatementRequest): Promise<{statement: Statement; wording: Wording}> {
    const source = await readStatementSource(books, partyId);
    return {
      statement: statementOf(source, periodFor(source, period)),
      wording: wordingFor(
        language ?? source.party.language ?? appLanguage,
        source.shop,
        source.today,
      ),
    };
  }

  async function noteShared({
    party,
    madeOn,
    closing,
  }: Statement): Promise<void> {
    await noteSharedStatement(books, party.id, {
      day: madeOn,
      balance: bySide(party.type, closing),
    });
    await refreshReads(queries);
  }

  async function pdfJob(request: StatementRequest): Promise<PdfJob> {
    const {statement, wording} = await read(request);
    return {
      paper: statementPaper(
        statement,
        wording,
        await readLogo(photoFiles, statement.shop),
      ),
      chat: statement.party.phone,
      onHandedOver: () => noteShared(statement),
    };
  }

  async function sendMessage(request: StatementRequest): Promise<void> {
    const {statement, wording} = await read(request);
    const {phone} = statement.party;
    const message = statementMessage(statement, wording);
    const inChat = phone && (await sharing.textToWhatsApp(message, phone));
    if (!inChat) await sharing.text(message);
    await noteShared(statement).catch(showFailure);
  }

  return {
    toWhatsApp: usePdf(pdfJob),
    toShareSheet: usePdf(async (request: StatementRequest) => ({
      ...(await pdfJob(request)),
      chat: null,
    })),
    asMessage: useTask(sendMessage, error =>
      showFailure(error, 'statements.messageFailed'),
    ),
  };
}
