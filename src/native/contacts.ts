import {PermissionsAndroid, Platform} from 'react-native';
import Contacts, {type Contact as PhoneContact} from 'react-native-contacts';

import type {Contact} from '@/services/contacts';

async function mayRead(): Promise<boolean> {
  if (Platform.OS === 'android') {
    // The library's own request never hears Android's answer.
    const answer = await PermissionsAndroid.request(
      PermissionsAndroid.PERMISSIONS.READ_CONTACTS,
    );
    return answer === PermissionsAndroid.RESULTS.GRANTED;
  }
  const answer = await Contacts.requestPermission();
  return answer === 'authorized' || answer === 'limited';
}

/** Only Android gives a display name. */
function nameOf(contact: PhoneContact): string {
  const fullName = [contact.givenName, contact.middleName, contact.familyName]
    .filter(Boolean)
    .join(' ');
  return contact.displayName || fullName || contact.company || '';
}

export async function readContacts(): Promise<Contact[] | 'refused'> {
  if (!(await mayRead())) return 'refused';
  const contacts = await Contacts.getAllWithoutPhotos();
  return contacts.map(contact => ({
    name: nameOf(contact),
    numbers: contact.phoneNumbers.map(({number}) => number),
  }));
}
