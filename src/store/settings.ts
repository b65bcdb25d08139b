import {create} from 'zustand';

import type {Language} from '@domain/languages';

/** Choices that belong to this phone, whoever is signed in. */
export interface Settings {
  language: Language;
  /** The language of voice entry, once one has been chosen. */
  spokenLanguage?: Language;
}

export const useSettings = create<Settings>(() => ({language: 'en'}));
