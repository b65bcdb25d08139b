import {create} from 'zustand';
import {persist} from 'zustand/middleware';

/** What each switch beside the preview says, and so what can be true of the pretend phone. All start off. */
export const SWITCHES = {
  airplane: 'Airplane mode',
  contactsRefused: 'Contacts permission refused',
  cameraRefused: 'Camera permission refused',
  microphoneRefused: 'Microphone permission refused',
  speechLanguageMissing: 'Speech language not installed',
  bluetoothRefused: 'Bluetooth permission refused',
  bluetoothOff: 'Bluetooth switched off',
  noWhatsApp: 'WhatsApp not installed',
  pdfFails: 'Making a PDF fails',
  diskFull: 'Storage full',
  readsStall: 'Reading storage stalls',
  readsFail: 'Reading storage fails',
  namesGarbled: 'Names are misread, so Parties throws',
};

export type Switches = Partial<Record<keyof typeof SWITCHES, boolean>> & {
  /** How far the phone's clock is ahead, in milliseconds. */
  clockOffset?: number;
};

export const useSwitches = create<Switches>()(
  persist(() => ({}), {name: 'switches'}),
);

declare global {
  interface Window {
    /** How a journey sets the switches. */
    setSwitches(switches: Switches): void;
  }
}

window.setSwitches = useSwitches.setState;
