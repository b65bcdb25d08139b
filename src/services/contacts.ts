export interface Contact {
  name: string;
  /** As saved in the phone, in any form. */
  numbers: string[];
}

/** Asks for permission if need be, and gives the phone's contacts. */
export type ReadContacts = () => Promise<Contact[] | 'refused'>;
