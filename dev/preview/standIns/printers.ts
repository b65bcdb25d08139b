import type {Connection, Device, Printers} from '@/services/printers';
import type {PrinterState} from '../../printer/routes';
import {serverUrl} from '../serverUrl';
import {useSwitches} from '../switches';
import {capture} from './capture';

const SEARCH_MS = 600;
const IN_RANGE: Device[] = [
  {address: '02:00:00:00:00:01', name: 'Counter printer'},
  {address: '02:00:00:00:00:02', name: 'Pocket printer'},
];
const paired = new Set([IN_RANGE[0].address]);

export async function printerState(): Promise<PrinterState> {
  return (await fetch(`${serverUrl}/dev/printer`)).json();
}

function relayTo(address: Promise<string> | string): Connection {
  const id = crypto.randomUUID();
  async function step(name: string, body = {}): Promise<void> {
    const answer = await fetch(`${serverUrl}/dev/relay/${id}/${name}`, {
      method: 'POST',
      headers: {'content-type': 'application/json'},
      body: JSON.stringify(body),
    });
    if ((await answer.json()) !== true)
      throw new Error(`The relay could not ${name}`);
  }
  return {
    opened: Promise.resolve(address).then(to => step('open', {address: to})),
    write: bytes => step('write', {bytes: [...bytes]}),
    close: () => step('close'),
  };
}

/** Every Bluetooth and USB device here is the stand-in printer under another name. */
function toStandIn(): Connection {
  return relayTo(printerState().then(({address}) => address));
}

export const printers: Printers = {
  bt: {
    async access() {
      const {bluetoothRefused, bluetoothOff} = useSwitches.getState();
      if (bluetoothRefused) return 'bluetoothRefused';
      return bluetoothOff ? 'bluetoothOff' : 'ready';
    },
    async switchOn() {
      useSwitches.setState({bluetoothOff: false});
    },
    paired: async () => IN_RANGE.filter(({address}) => paired.has(address)),
    discover: () =>
      new Promise(resolve => setTimeout(resolve, SEARCH_MS, IN_RANGE)),
    async pair(address) {
      paired.add(address);
      return true;
    },
    connect: toStandIn,
  },
  wifi: {connect: relayTo},
  usb: {
    plugged: async () => [{address: '1:1', name: 'USB receipt printer'}],
    access: async () => 'ready',
    connect: toStandIn,
  },
  capture,
};
