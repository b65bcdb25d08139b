import type {ReactNode} from 'react';
import {useController} from 'react-hook-form';
import {View} from 'react-native';

import {tidyLine} from '@domain/text';
import {RowGroup} from '@/components/ui/Card';
import {OptionRow} from '@/components/ui/OptionRow';
import {useWords} from '@/hooks/useWords';
import type {Device} from '@/services/printers';
import type {TypedPrinter} from '../printerForm';

export interface ListedDevice extends Device {
  detail?: string;
}

interface Props {
  transport: 'bt' | 'usb';
  devices: ListedDevice[];
  /** Calls `choose` once the device may be used. */
  onPress?(device: Device, choose: () => void): void;
}

/** Chooses a printer. The one already chosen is listed even while it is off. */
export function DeviceList({transport, devices, onPress}: Props): ReactNode {
  const t = useWords();
  const {field} = useController<TypedPrinter, typeof transport>({
    name: transport,
  });
  const all: ListedDevice[] = field.value ? [...devices, field.value] : devices;
  const listed = all.filter(
    (device, at) =>
      all.findIndex(each => each.address === device.address) === at,
  );

  function press({address, name}: Device): void {
    const choose = (): void => field.onChange({address, name});
    if (onPress) onPress({address, name}, choose);
    else choose();
  }

  if (listed.length === 0) return null;
  return (
    <View role="radiogroup" aria-label={t('settings.printer')}>
      <RowGroup>
        {listed.map(device => (
          <OptionRow
            key={device.address}
            label={tidyLine(device.name)}
            detail={device.detail}
            chosen={device.address === field.value?.address}
            onPress={() => press(device)}
          />
        ))}
      </RowGroup>
    </View>
  );
}
