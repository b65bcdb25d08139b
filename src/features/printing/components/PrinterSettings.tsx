import {zodResolver} from '@hookform/resolvers/zod';
import type {ReactNode} from 'react';
import {FormProvider, useController, useForm} from 'react-hook-form';
import {View} from 'react-native';

import type {Receipt} from '@documents/receipt/rows';
import {Refusal} from '@i18n/refusal';
import {usePrinting} from '@/components/printing/usePrinting';
import {Button} from '@/components/ui/Button';
import {Chips} from '@/components/ui/Chips';
import {Screen} from '@/components/ui/Screen';
import {SectionTitle} from '@/components/ui/SectionTitle';
import {keepPrinter, type Printer} from '@/data/printer';
import {useBooks} from '@/hooks/useBooks';
import {useClose} from '@/hooks/useClose';
import {useLeaveGuard} from '@/hooks/useLeaveGuard';
import {useServices} from '@/hooks/useServices';
import {useTask} from '@/hooks/useTask';
import {useWords} from '@/hooks/useWords';
import type {TransportName} from '@/services/printers';
import {showDone, showFailure} from '@/store/toast';
import {asTyped, printerSchema} from '../printerForm';
import {BluetoothDevices} from './BluetoothDevices';
import {PaperChoice} from './PaperChoice';
import {UsbDevices} from './UsbDevices';
import {WifiFields} from './WifiFields';

const TRANSPORTS: TransportName[] = ['bt', 'wifi', 'usb'];

interface Props {
  kept: Printer | null;
  test: Receipt;
  /** Printed once the printer is saved. */
  waiting: Receipt | null;
  onSavePdf?(): void;
}

export function PrinterSettings({
  kept,
  test,
  waiting,
  onSavePdf,
}: Props): ReactNode {
  const t = useWords();
  const books = useBooks();
  const {printers} = useServices();
  const close = useClose();
  const form = useForm({
    resolver: zodResolver(printerSchema),
    defaultValues: asTyped(kept),
  });
  const {field: transport} = useController({
    control: form.control,
    name: 'transport',
  });
  const allowLeaving = useLeaveGuard(form.formState.isDirty);
  const testing = usePrinting({});
  const printing = usePrinting({onSavePdf});

  function leave(): void {
    allowLeaving();
    close();
  }

  const saving = useTask(async (printer: Printer) => {
    await keepPrinter(books, printer);
    form.reset(form.getValues());
    if (waiting)
      return printing.run({printer, receipt: waiting, onSent: leave});
    showDone(t('common.saved'));
    leave();
  });

  const withPrinter = (work: (printer: Printer) => unknown): (() => void) =>
    form.handleSubmit(work, ({bt, usb}) => {
      if (bt || usb) showFailure(new Refusal('printing.chooseOne'));
    });

  const footer = (
    <View className="flex-row gap-2">
      <Button
        grow
        look="secondary"
        label={t('printing.test')}
        busy={testing.busy}
        onPress={withPrinter(printer => testing.run({printer, receipt: test}))}
      />
      <Button
        grow
        label={t(waiting ? 'printing.saveAndPrint' : 'common.save')}
        busy={saving.busy || printing.busy}
        onPress={withPrinter(saving.run)}
      />
    </View>
  );

  return (
    <Screen title={t('settings.printer')} footer={footer}>
      <FormProvider {...form}>
        <SectionTitle title={t('printing.connection')} />
        <Chips
          label={t('printing.connection')}
          choices={TRANSPORTS.filter(name => printers[name]).map(name => ({
            value: name,
            label: t(`printing.over_${name}`),
          }))}
          value={transport.value}
          onChange={transport.onChange}
        />
        {transport.value === 'bt' && <BluetoothDevices />}
        {transport.value === 'wifi' && <WifiFields />}
        {transport.value === 'usb' && printers.usb && (
          <UsbDevices usb={printers.usb} />
        )}
        <PaperChoice receipt={waiting ?? test} />
      </FormProvider>
      {testing.view}
      {printing.view}
    </Screen>
  );
}
