import {useState, type ReactNode} from 'react';

import type {Party, PartyType} from '@domain/records';
import {LoadedScreen} from '@/components/ui/Screen';
import {newParty} from '@/data/blanks';
import {readRecord} from '@/data/records';
import {useBooks} from '@/hooks/useBooks';
import {useRead} from '@/hooks/useRead';
import type {ScreenProps} from '@/navigation/routes';
import {PartyForm} from '../components/PartyForm';

export function PartyFormScreen({
  route: {params},
  navigation,
}: ScreenProps<'PartyForm'>): ReactNode {
  if ('partyId' in params)
    return (
      <EditParty partyId={params.partyId} onSaved={() => navigation.goBack()} />
    );
  return (
    <AddParty
      type={params.type}
      onSaved={party => navigation.replace('Party', {partyId: party.id})}
    />
  );
}

function EditParty({
  partyId,
  onSaved,
}: {
  partyId: string;
  onSaved(): void;
}): ReactNode {
  const reading = useRead(['partyRecord', partyId], books =>
    readRecord(books.db, 'parties', partyId),
  );
  return (
    <LoadedScreen reading={reading}>
      {party => <PartyForm party={party} onSaved={onSaved} />}
    </LoadedScreen>
  );
}

function AddParty({
  type,
  onSaved,
}: {
  type: PartyType;
  onSaved(party: Party): void;
}): ReactNode {
  const books = useBooks();
  const [party, setParty] = useState(() => newParty(books, {name: '', type}));
  return (
    <PartyForm
      key={party.id}
      party={party}
      onSaved={onSaved}
      onAnother={last => setParty(newParty(books, {name: '', type: last.type}))}
    />
  );
}
