import {create} from 'zustand';

/** Something that the app handed to the rest of the phone. */
export interface Happening {
  what: string;
  text?: string;
  file?: {uri: string; name: string};
}

export const useHappenings = create<{list: Happening[]}>(() => ({list: []}));

export async function happen(happening: Happening): Promise<void> {
  useHappenings.setState(({list}) => ({list: [...list, happening]}));
}

declare global {
  interface Window {
    /** How a journey reads them. */
    happenings(): Happening[];
  }
}

window.happenings = (): Happening[] => useHappenings.getState().list;
