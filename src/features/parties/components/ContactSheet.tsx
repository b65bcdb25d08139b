import {useQuery} from '@tanstack/react-query';
import BookUser from 'lucide-react-native/icons/book-user';
import {useState, type ReactNode} from 'react';

import {searchParties, type SearchableParty} from '@domain/partySearch';
import {readPhone} from '@domain/phone';
import {compareText, searchKey} from '@domain/text';
import {SearchBox} from '@/components/form/SearchBox';
import {Avatar} from '@/components/ui/Avatar';
import {Blank, NoMatch} from '@/components/ui/Blank';
import {Button} from '@/components/ui/Button';
import {FigureRow} from '@/components/ui/FigureRow';
import {Loaded} from '@/components/ui/Loaded';
import {FirstMatches, SearchSheetBody} from '@/components/ui/SearchSheet';
import {Sheet} from '@/components/ui/Sheet';
import {useOpenShop} from '@/hooks/useBooks';
import {useServices} from '@/hooks/useServices';
import {useWords} from '@/hooks/useWords';
import type {Contact} from '@/services/contacts';

export interface ContactNumber extends SearchableParty {
  name: string;
  phone: string;
}

/** One row for each real number, by name. Short codes and the like are left out. */
function numbersOf(contacts: Contact[], country: string): ContactNumber[] {
  const rows = new Map<string, ContactNumber>();
  for (const {name, numbers} of contacts) {
    for (const saved of numbers) {
      const phone = readPhone(saved, country);
      if (phone)
        rows.set(name + phone, {
          id: name + phone,
          name,
          nameKey: searchKey(name),
          phone,
        });
    }
  }
  return [...rows.values()].sort((a, b) => compareText(a.nameKey, b.nameKey));
}

interface Props {
  onPick(contact: ContactNumber): void;
  onClose(): void;
}

export function ContactSheet({onPick, onClose}: Props): ReactNode {
  const t = useWords();
  const {readContacts, openSettings} = useServices();
  const {shop, format} = useOpenShop();
  const [typed, setTyped] = useState('');
  const contacts = useQuery({
    queryKey: ['contacts'],
    async queryFn() {
      const read = await readContacts();
      return read === 'refused' ? read : numbersOf(read, shop.country);
    },
  });
  const typeInstead = (
    <Button label={t('parties.typeNumber')} onPress={onClose} />
  );

  function renderContacts(numbers: ContactNumber[] | 'refused'): ReactNode {
    if (numbers === 'refused') {
      return (
        <Blank
          icon={BookUser}
          title={t('parties.contactsRefusedTitle')}
          message={t('parties.contactsRefusedBody')}>
          {typeInstead}
          <Button
            look="secondary"
            label={t('common.openSettings')}
            onPress={openSettings}
          />
        </Blank>
      );
    }
    const found = searchParties(numbers, typed);
    return (
      <>
        <SearchBox
          label={t('parties.search')}
          defaultValue={typed}
          onChangeText={setTyped}
        />
        <FirstMatches
          rows={found}
          renderRow={contact => (
            <FigureRow
              key={contact.id}
              title={contact.name}
              detail={format.phone(contact.phone)}
              before={<Avatar name={contact.name} />}
              onPress={() => onPick(contact)}
            />
          )}
        />
        {found.length === 0 && <NoMatch>{typeInstead}</NoMatch>}
      </>
    );
  }

  return (
    <Sheet title={t('parties.contacts')} onClose={onClose}>
      <SearchSheetBody>
        <Loaded reading={contacts}>{renderContacts}</Loaded>
      </SearchSheetBody>
    </Sheet>
  );
}
