import type {Region, Secret} from '@/services';
import type {Contact} from '@/services/contacts';
import {happen} from '../happenings';
import {useSwitches} from '../switches';

export const deviceName = 'Browser preview';

export const token: Secret = {
  read: async () => localStorage.getItem('token'),
  write: async value => localStorage.setItem('token', value),
  clear: async () => localStorage.removeItem('token'),
};

export function now(): Date {
  return new Date(Date.now() + (useSwitches.getState().clockOffset ?? 0));
}

export function randomBytes(count: number): Uint8Array {
  return crypto.getRandomValues(new Uint8Array(count));
}

/** A phone in Lahore, in the browser's language. */
export function region(): Region {
  return {
    country: 'PK',
    currency: 'PKR',
    timeZone: 'Asia/Karachi',
    languages: navigator.languages.map(tag => tag.split('-')[0]),
  };
}

export function openSettings(): Promise<void> {
  return happen({what: "Opened the app's settings"});
}

export function dial(phone: string): Promise<void> {
  return happen({what: `Dialled ${phone}`});
}

export async function readContacts(): Promise<Contact[] | 'refused'> {
  if (useSwitches.getState().contactsRefused) return 'refused';
  return [
    {name: 'Asif Electrician', numbers: ['+92 0301 2345678']},
    {name: 'Balance check', numbers: ['*111#']},
    {name: 'Kiran', numbers: ['0333-4455667', '042 35761234']},
    {name: 'طارق بھائی', numbers: ['۰۳۲۱ ۷۶۵۴۳۲۱']},
  ];
}
