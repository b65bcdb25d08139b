import {useQuery} from '@tanstack/react-query';
import BluetoothOff from 'lucide-react-native/icons/bluetooth-off';
import Search from 'lucide-react-native/icons/search';
import type {ReactNode} from 'react';

import {Refusal} from '@i18n/refusal';
import {useRemedy} from '@/components/printing/useRemedy';
import {Blank} from '@/components/ui/Blank';
import {Button} from '@/components/ui/Button';
import {Loaded} from '@/components/ui/Loaded';
import {Notice} from '@/components/ui/Notice';
import {TextButton} from '@/components/ui/TextButton';
import {useServices} from '@/hooks/useServices';
import {useTask} from '@/hooks/useTask';
import {useWords} from '@/hooks/useWords';
import type {Device} from '@/services/printers';
import {showFailure} from '@/store/toast';
import {DeviceList} from './DeviceList';

export function BluetoothDevices(): ReactNode {
  const {bt} = useServices().printers;
  const reading = useQuery({
    queryKey: ['pairedPrinters'],
    async queryFn() {
      const access = await bt.access();
      return access === 'ready' ? bt.paired() : access;
    },
  });
  const lookAgain = (): unknown => reading.refetch();

  return (
    <Loaded reading={reading}>
      {found =>
        Array.isArray(found) ? (
          <PairedAndNearby paired={found} rereadPaired={lookAgain} />
        ) : (
          <NoBluetooth trouble={found} onRetry={lookAgain} />
        )
      }
    </Loaded>
  );
}

function NoBluetooth({
  trouble,
  onRetry,
}: {
  trouble: 'bluetoothOff' | 'bluetoothRefused';
  onRetry(): void;
}): ReactNode {
  const t = useWords();
  const remedy = useRemedy(trouble, onRetry);
  return (
    <Blank
      icon={BluetoothOff}
      title={t(`printing.${trouble}`)}
      message={t(`printing.${trouble}Help`)}>
      {remedy && <Button look="secondary" {...remedy} />}
      <TextButton label={t('common.retry')} onPress={onRetry} />
    </Blank>
  );
}

function PairedAndNearby({
  paired,
  rereadPaired,
}: {
  paired: Device[];
  rereadPaired(): void;
}): ReactNode {
  const t = useWords();
  const {printers, openSettings} = useServices();
  const search = useQuery({
    queryKey: ['nearbyPrinters'],
    queryFn: () => printers.bt.discover(),
    enabled: paired.length === 0,
  });
  const nearby = Array.isArray(search.data) ? search.data : [];
  const refused = search.data === 'refused';
  const foundNone =
    search.isFetched && !search.isFetching && !refused && nearby.length === 0;

  function searchAgain(): void {
    // One may have been paired in the phone's own settings meanwhile.
    rereadPaired();
    search.refetch();
  }

  const pairing = useTask(
    async ({address}: Device, choose: () => void) => {
      if (!(await printers.bt.pair(address)))
        throw new Refusal('printing.notPaired');
      choose();
      rereadPaired();
    },
    error => showFailure(error, 'printing.notPaired'),
  );

  return (
    <>
      <DeviceList
        transport="bt"
        devices={[
          ...paired.map(device => ({...device, detail: t('printing.paired')})),
          ...nearby.map(device => ({...device, detail: t('printing.nearby')})),
        ]}
        onPress={pairing.run}
      />
      {pairing.busy && <Notice text={t('printing.pairing')} />}
      {foundNone && <Notice text={t('printing.noneNearby')} />}
      {refused && (
        <Notice wash="late" text={t('printing.searchRefused')}>
          <TextButton label={t('common.openSettings')} onPress={openSettings} />
        </Notice>
      )}
      <Button
        look="secondary"
        icon={Search}
        label={t('printing.search')}
        busy={search.isFetching}
        onPress={searchAgain}
      />
    </>
  );
}
