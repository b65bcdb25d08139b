import pTimeout from 'p-timeout';
import {PermissionsAndroid, Platform, type Permission} from 'react-native';
import Classic from 'react-native-bluetooth-classic';

import type {Bluetooth, Device} from '@/services/printers';
import {base64OfBytes} from './base64';

const {BLUETOOTH_CONNECT, BLUETOOTH_SCAN, ACCESS_FINE_LOCATION} =
  PermissionsAndroid.PERMISSIONS;
/** From Android 12. Before it, printing needs no permission and searching needs location. */
const HAS_NEARBY_PERMISSION = Number(Platform.Version) >= 31;
/** A search takes about 12 seconds. If Android won't start one, the library never answers. */
const LONGEST_SEARCH_MS = 25_000;

async function granted(...permissions: Permission[]): Promise<boolean> {
  const answers = await PermissionsAndroid.requestMultiple(permissions);
  return permissions.every(
    each => answers[each] === PermissionsAndroid.RESULTS.GRANTED,
  );
}

function deviceOf({address, name}: Device): Device {
  return {address, name};
}

// The library refuses a second search, or a second attempt on a printer, until the first has ended, and an
// attempt can't be called off. So a later caller joins the one that is under way.
let search: Promise<Device[]> | undefined;
const attempts = new Map<string, Promise<void>>();
let wantedAddress: string | null = null;

async function attempt(address: string): Promise<void> {
  try {
    // A search takes up the radio.
    await Classic.cancelDiscovery();
    await Classic.connectToDevice(address);
    // A printer serves one phone at a time, so one that answers too late is let go.
    if (address !== wantedAddress) await Classic.disconnectFromDevice(address);
  } finally {
    attempts.delete(address);
  }
}

export const bluetooth: Bluetooth = {
  async access() {
    if (
      HAS_NEARBY_PERMISSION &&
      !(await granted(BLUETOOTH_CONNECT, BLUETOOTH_SCAN))
    )
      return 'bluetoothRefused';
    return (await Classic.isBluetoothEnabled()) ? 'ready' : 'bluetoothOff';
  },

  async switchOn() {
    // It fails when the user says no, which the next `access` reports.
    await Classic.requestBluetoothEnabled().catch(() => {});
  },

  paired: async () => (await Classic.getBondedDevices()).map(deviceOf),

  async discover() {
    if (!HAS_NEARBY_PERMISSION && !(await granted(ACCESS_FINE_LOCATION)))
      return 'refused';
    search ??= Classic.startDiscovery().finally(() => {
      search = undefined;
    });
    const found = await pTimeout(search, {
      milliseconds: LONGEST_SEARCH_MS,
      fallback: () => [],
    });
    return found.map(deviceOf);
  },

  async pair(address) {
    // Pairing again would never be answered.
    if ((await bluetooth.paired()).some(each => each.address === address))
      return true;
    await Classic.cancelDiscovery();
    return Boolean((await Classic.pairDevice(address)).bonded);
  },

  connect(address) {
    wantedAddress = address;
    const opened = attempts.get(address) ?? attempt(address);
    attempts.set(address, opened);
    return {
      opened,
      async write(bytes) {
        await Classic.writeToDevice(address, base64OfBytes(bytes), 'base64');
      },
      async close() {
        wantedAddress = null;
        await Classic.disconnectFromDevice(address);
      },
    };
  },
};
