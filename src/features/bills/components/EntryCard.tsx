import Ban from 'lucide-react-native/icons/ban';
import type {ReactNode} from 'react';
import {View} from 'react-native';

import {isBill, isPayment} from '@domain/entries';
import {entryFigure, entrySubject} from '@i18n/describe';
import type {MessageKey} from '@i18n/messages';
import {Avatar} from '@/components/ui/Avatar';
import {Badge} from '@/components/ui/Badge';
import {Figure} from '@/components/ui/Figure';
import {FigureRow} from '@/components/ui/FigureRow';
import {Notice} from '@/components/ui/Notice';
import {Text} from '@/components/ui/Text';
import type {DetailedEntry} from '@/data/entryHistory';
import {useFormat} from '@/hooks/useBooks';
import {useWords} from '@/hooks/useWords';
import {ReceiptLines} from './ReceiptLines';
import {ReceiptPart, TearLine} from './ReceiptPart';

interface Props {
  /** Any version of it. */
  entry: DetailedEntry;
  onOpenParty?(partyId: string): void;
}

/** What is left to say under the heading and a bill's lines. */
function particularsOf(
  entry: DetailedEntry,
): [MessageKey, string | null | undefined][] {
  const {kind, partyId, walletName, billNo, note} = entry;
  // The note of a cash in or out is already its heading.
  const isCashEntry = isPayment(kind) && partyId === null;
  return [
    ['common.wallet', isPayment(kind) ? walletName : null],
    ['entry.reference', isPayment(kind) ? billNo : null],
    [
      'ledger.goods',
      entry.reason === 'goods' ? entry.lines[0]?.description : null,
    ],
    ['dealings.privateNote', isCashEntry ? null : note],
  ];
}

/** An entry of any kind, drawn as a receipt. */
export function EntryCard({entry, onOpenParty}: Props): ReactNode {
  const t = useWords();
  const format = useFormat();
  const {partyId, partyType, twinPhone} = entry;
  const subject = entrySubject(entry, t);
  const isVoid = entry.status === 'void';
  const particulars = particularsOf(entry).filter(([, text]) => text);

  return (
    <View className="overflow-hidden rounded-2xl border border-border bg-white">
      <View className={`h-1.5 ${isVoid ? 'bg-faint' : 'bg-accent'}`} />
      <View className="gap-1 p-4">
        <View className="flex-row flex-wrap items-center justify-between gap-x-3">
          <Text size="label" tone="muted">
            {format.fullDay(entry.date)}
          </Text>
          {!isVoid && <Standing entry={entry} />}
        </View>
        <Figure size="hero" tone={isVoid ? 'muted' : 'ink'} struck={isVoid}>
          {entryFigure(entry, format)}
        </Figure>
        {partyId === null && <Text size="strong">{subject}</Text>}
        {isVoid && <Notice wash="bad" icon={Ban} text={t('entry.isVoid')} />}
      </View>
      {partyId !== null && (
        <>
          <TearLine />
          <FigureRow
            before={<Avatar name={subject} />}
            title={subject}
            detail={format.parts(
              partyType && t(`ledger.${partyType}`),
              twinPhone && format.phone(twinPhone),
            )}
            figure={onOpenParty && t('entry.account')}
            figureTone="accent"
            onPress={onOpenParty && (() => onOpenParty(partyId))}
          />
        </>
      )}
      {isBill(entry.kind) && <ReceiptLines bill={entry} />}
      {particulars.length > 0 && (
        <ReceiptPart>
          {particulars.map(([label, text]) => (
            <View key={label} accessible>
              <Text size="caption" tone="muted">
                {t(label)}
              </Text>
              <Text>{text}</Text>
            </View>
          ))}
        </ReceiptPart>
      )}
    </View>
  );
}

function Standing({entry}: Pick<Props, 'entry'>): ReactNode {
  const t = useWords();
  if (entry.reason !== null)
    return <Badge text={t(`ledger.${entry.reason}`)} />;
  if (!isBill(entry.kind)) return null;
  if (entry.paid === entry.total)
    return <Badge wash="good" text={t('bills.paidInFull')} />;
  return (
    <Badge
      wash="late"
      text={t(entry.paid === 0 ? 'ledger.onCredit' : 'entry.partPaid')}
    />
  );
}
