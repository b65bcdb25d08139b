import {Linking} from 'react-native';
import Ble, {BleState} from 'react-native-ble-manager';

import type {Bluetooth, Connection} from '@/services/printers';

const SEARCH_MS = 5000;

let started: Promise<void> | undefined;

/** The state is unknown until the user has answered the system's question. */
async function knownState(): Promise<BleState> {
  started ??= Ble.start({showAlert: false});
  await started;
  return new Promise((resolve, reject) => {
    const listening = Ble.onDidUpdateState(({state}) => settle(state));
    function settle(state: BleState): void {
      if (state === BleState.Unknown || state === BleState.Resetting) return;
      listening.remove();
      resolve(state);
    }
    Ble.checkState().then(settle, reject);
  });
}

async function openWriter(id: string): Promise<Connection['write']> {
  await Ble.connect(id);
  const {characteristics = []} = await Ble.retrieveServices(id);
  // Makers share no identifier for it. One that takes both kinds of write is likelier to be for data than for settings.
  const inlet =
    characteristics.find(
      ({properties}) => properties.Write && properties.WriteWithoutResponse,
    ) ??
    characteristics.find(
      ({properties}) => properties.Write || properties.WriteWithoutResponse,
    );
  if (!inlet) throw new Error('The device takes no data');

  const {service, characteristic, properties} = inlet;
  // The limit for an acknowledged write is larger only because it may span packets.
  const packet = await Ble.getMaximumWriteValueLengthForWithoutResponse(id);
  return bytes =>
    properties.Write
      ? Ble.write(id, service, characteristic, [...bytes], packet)
      : Ble.writeWithoutResponse(
          id,
          service,
          characteristic,
          [...bytes],
          packet,
        );
}

export const bluetooth: Bluetooth = {
  async access() {
    const state = await knownState();
    if (state === BleState.Unauthorized) return 'bluetoothRefused';
    return state === BleState.On ? 'ready' : 'bluetoothOff';
  },

  // No app may switch an iPhone's Bluetooth on.
  switchOn: () => Linking.openSettings(),

  // Low Energy printers are used without pairing.
  paired: async () => [],
  pair: async () => true,

  async discover() {
    await Ble.scan({});
    await new Promise(resolve => setTimeout(resolve, SEARCH_MS));
    await Ble.stopScan();
    return (await Ble.getDiscoveredPeripherals()).flatMap(found => {
      const name = found.name || found.advertising.localName;
      return name ? [{address: found.id, name}] : [];
    });
  },

  connect(id) {
    const writer = openWriter(id);
    return {
      opened: writer.then(() => {}),
      write: async bytes => (await writer)(bytes),
      close: () => Ble.disconnect(id),
    };
  },
};
