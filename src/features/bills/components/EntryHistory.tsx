import {useState, type ReactNode} from 'react';
import {Pressable, View} from 'react-native';

import {RowGroup} from '@/components/ui/Card';
import {SectionTitle} from '@/components/ui/SectionTitle';
import {Sheet} from '@/components/ui/Sheet';
import {Text} from '@/components/ui/Text';
import type {DetailedEntry} from '@/data/entryHistory';
import type {Version} from '@/data/versions';
import {useOpenShop} from '@/hooks/useBooks';
import {useWords} from '@/hooks/useWords';
import {historySteps, type HistoryStep} from '../historySteps';
import {EntryCard} from './EntryCard';

const DOTS: Record<HistoryStep['event'], string> = {
  written: 'bg-good',
  edited: 'bg-accent-light',
  voided: 'bg-bad',
  superseded: 'bg-faint',
};

/** Who changed what and when. A step opens the entry as it was then. */
export function EntryHistory({
  versions,
}: {
  versions: Version<DetailedEntry>[];
}): ReactNode {
  const t = useWords();
  const {colleagues, format} = useOpenShop();
  const [open, setOpen] = useState<HistoryStep | null>(null);
  if (versions.length === 0) return null;

  return (
    <>
      <SectionTitle title={t('entry.history')} />
      <RowGroup>
        {historySteps(versions, colleagues, t, format).map(step => (
          <Pressable
            key={step.version.versionId}
            role="button"
            onPress={() => setOpen(step)}
            className="flex-row gap-3 px-4 py-3 active:bg-pressed">
            <View
              className={`mt-1.5 h-2.5 w-2.5 rounded-full ${DOTS[step.event]}`}
            />
            <View className="flex-1 gap-1">
              <Text size="strong">{step.title}</Text>
              <Text size="caption" tone="muted">
                {step.when}
              </Text>
              {step.changes.map((change, at) => (
                <Text
                  key={at}
                  size="label"
                  tone="label"
                  struck={step.event === 'superseded'}>
                  {change}
                </Text>
              ))}
            </View>
          </Pressable>
        ))}
      </RowGroup>
      {open && (
        <Sheet title={open.title} onClose={() => setOpen(null)}>
          <Text size="label" tone="muted">
            {open.when}
          </Text>
          <EntryCard entry={open.version} />
        </Sheet>
      )}
    </>
  );
}
