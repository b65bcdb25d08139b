import type {Paper} from '@documents/pages';
import {messageFor} from '@i18n/refusal';
import {useServices} from '@/hooks/useServices';
import {useTask, type Task} from '@/hooks/useTask';
import {useWords} from '@/hooks/useWords';
import {ask} from '@/store/dialog';
import {showFailure} from '@/store/toast';
import {makePdf} from './pdfQueue';

export interface PdfJob {
  paper: Paper;
  /** The number whose WhatsApp chat it goes to. With none, or with no WhatsApp, the share sheet opens. */
  chat?: string | null;
  onHandedOver?(): Promise<void>;
}

/** Makes a PDF and hands it to another app. Two quick taps make one, and a failure offers Retry. */
export function usePdf<Args extends unknown[]>(
  prepare: (...args: Args) => Promise<PdfJob>,
): Task<Args> {
  const t = useWords();
  const services = useServices();

  /** False if it failed and the user gave up. */
  async function handOver(job: PdfJob): Promise<boolean> {
    try {
      const pdf = await makePdf(services, job.paper);
      const inChat =
        job.chat && (await services.sharing.pdfToWhatsApp(pdf, job.chat));
      if (!inChat) await services.sharing.pdf(pdf);
      return true;
    } catch (error) {
      const again = await ask({
        title: t('statements.pdfFailedTitle'),
        message: t(messageFor(error, 'statements.pdfFailed')),
        yes: t('common.retry'),
      });
      return again && handOver(job);
    }
  }

  return useTask(
    async (...args: Args) => {
      const job = await prepare(...args);
      if (await handOver(job)) await job.onHandedOver?.().catch(showFailure);
    },
    error => showFailure(error, 'statements.pdfFailed'),
  );
}
