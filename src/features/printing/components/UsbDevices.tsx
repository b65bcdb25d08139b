import {useQuery} from '@tanstack/react-query';
import Search from 'lucide-react-native/icons/search';
import type {ReactNode} from 'react';

import {Button} from '@/components/ui/Button';
import {Notice} from '@/components/ui/Notice';
import {useWords} from '@/hooks/useWords';
import type {Usb} from '@/services/printers';
import {DeviceList} from './DeviceList';

export function UsbDevices({usb}: {usb: Usb}): ReactNode {
  const t = useWords();
  const {
    data: plugged = [],
    isFetching,
    refetch,
  } = useQuery({
    queryKey: ['usbPrinters'],
    queryFn: () => usb.plugged(),
  });
  return (
    <>
      <DeviceList transport="usb" devices={plugged} />
      {!isFetching && plugged.length === 0 && (
        <Notice text={t('printing.check_usb')} />
      )}
      <Button
        look="secondary"
        icon={Search}
        label={t('printing.search')}
        busy={isFetching}
        onPress={refetch}
      />
    </>
  );
}
