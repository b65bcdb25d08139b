import {zodResolver} from '@hookform/resolvers/zod';
import {useEffect, useRef, useState} from 'react';
import {useForm, type UseFormReturn} from 'react-hook-form';

import {usualMeans, type GaveOrGot} from '@domain/dealings';
import {LIMITS} from '@domain/limits';
import {plainAmount} from '@domain/money';
import {tidyLine} from '@domain/text';
import type {SpokenDraft} from '@domain/voice';
import {
  dealingFormSchema,
  type DatedDealing,
  type TypedDealing,
} from '@/components/dealing/dealingForm';
import type {StockedItem} from '@/data/items';
import {readPartyAccount, type PartyAccount} from '@/data/parties';
import {useOpenShop} from '@/hooks/useBooks';
import {useRead, type Reading} from '@/hooks/useRead';
import type {VoiceBook} from './voiceBook';

interface DraftForm {
  form: UseFormReturn<TypedDealing, unknown, DatedDealing>;
  item?: StockedItem;
  partyId: string | null;
  account: Reading<PartyAccount | null>;
  /** Null until it is said or chosen. The form's own direction counts only after that. */
  direction: GaveOrGot | null;
  chooseParty(partyId: string): void;
  chooseDirection(direction: GaveOrGot): void;
}

export function useDraftForm(
  {items, wallets}: VoiceBook,
  sentence: string,
  draft: SpokenDraft,
): DraftForm {
  const {today} = useOpenShop();
  const [partyId, chooseParty] = useState(draft.partyId);
  const [direction, setDirection] = useState(draft.direction);
  const account = useRead(['voiceParty', partyId], async books =>
    partyId === null ? null : readPartyAccount(books, partyId),
  );
  const item = items.find(each => each.id === draft.itemId);

  const form = useForm({
    resolver: zodResolver(dealingFormSchema(account.data?.balance ?? 0, today)),
    defaultValues: {
      direction: direction ?? 'gave',
      amount: draft.amount === null ? '' : plainAmount(draft.amount),
      means: item ? 'goods' : '',
      goods: item?.name ?? '',
      reference: '',
      date: today,
      note: tidyLine(sentence).slice(0, LIMITS.note),
    },
  });

  // The means follow the party and the direction, until the shopkeeper picks one.
  const type = account.data?.party.type;
  const usual =
    type && direction && !item ? usualMeans(type, direction, wallets) : null;
  const suggested = useRef('');
  useEffect(() => {
    if (usual === null || form.getValues('means') !== suggested.current) return;
    suggested.current = usual;
    form.setValue('means', usual);
  }, [form, usual]);

  function chooseDirection(chosen: GaveOrGot): void {
    setDirection(chosen);
    form.setValue('direction', chosen);
  }

  return {
    form,
    item,
    partyId,
    account,
    direction,
    chooseParty,
    chooseDirection,
  };
}
