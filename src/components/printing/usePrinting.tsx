import {useNavigation} from '@react-navigation/native';
import {useState, type ReactNode} from 'react';
import type {View} from 'react-native';

import {bitmapJob, textJob} from '@documents/receipt/jobs';
import {inPlainText} from '@documents/receipt/plainText';
import type {Receipt, RollWidth} from '@documents/receipt/rows';
import type {Printer} from '@/data/printer';
import {useServices} from '@/hooks/useServices';
import {useTask, type Task} from '@/hooks/useTask';
import {useWords} from '@/hooks/useWords';
import {showDone, showFailure} from '@/store/toast';
import {Easel, type Drawing} from './Easel';
import {PrintFailure, sendJob} from './printQueue';
import {TroubleSheet, type FailedPrint, type OtherWays} from './TroubleSheet';

interface Order {
  printer: Printer;
  receipt: Receipt;
  onSent?(): void;
}

interface Printing extends Task<[Order]> {
  /** The caller renders this. It is where a bitmap is drawn, and where a failure shows. */
  view: ReactNode;
}

/** Prints a receipt, as text where it can and otherwise as a bitmap. Two quick taps print one. */
export function usePrinting(otherWays: OtherWays): Printing {
  const t = useWords();
  const {printers} = useServices();
  const navigation = useNavigation();
  const [drawing, setDrawing] = useState<Drawing | null>(null);
  const [failed, setFailed] = useState<FailedPrint | null>(null);

  async function draw(
    receipt: Receipt,
    width: RollWidth,
  ): Promise<ArrayBuffer[]> {
    const views = await new Promise<View[]>(onDrawn =>
      setDrawing({receipt, width, onDrawn}),
    );
    try {
      const strips = [];
      for (const view of views) strips.push(await printers.capture(view));
      return strips;
    } finally {
      setDrawing(null);
    }
  }

  async function send({printer, receipt}: Order): Promise<void> {
    const {widthMm} = printer;
    const plain = inPlainText(receipt);
    if (plain) return sendJob(printers, printer, () => textJob(plain, widthMm));
    const strips = await draw(receipt, widthMm);
    return sendJob(printers, printer, () => bitmapJob(strips, widthMm));
  }

  const task: Task<[Order]> = useTask(
    async (order: Order) => {
      try {
        await send(order);
        showDone(t('printing.sent'));
        order.onSent?.();
      } catch (error) {
        // Someone who has gone on to the next sale gets a toast, and no sheet over their typing.
        if (!(error instanceof PrintFailure && navigation.isFocused()))
          throw error;
        setFailed({
          trouble: error.trouble,
          transport: order.printer.transport,
          onRetry: () => task.run(order),
        });
      }
    },
    error => showFailure(error, 'printing.failed'),
  );

  const view = (
    <>
      {drawing && <Easel {...drawing} />}
      {failed && (
        <TroubleSheet
          {...failed}
          {...otherWays}
          onClose={() => setFailed(null)}
        />
      )}
    </>
  );
  return {...task, view};
}
