import {useState, type ReactNode} from 'react';

import {RowGroup} from '@/components/ui/Card';
import type {Choice} from '@/components/ui/Chips';
import {OptionRow} from '@/components/ui/OptionRow';
import {Sheet} from '@/components/ui/Sheet';
import {NarrowingChip} from './NarrowingChip';

interface Props<V> {
  title: string;
  /** The words for choosing none, which lets everything through. */
  anyLabel: string;
  choices: (Choice<V> & {detail?: string})[];
  value: V | undefined;
  onChange(value: V | undefined): void;
}

/** A chip that opens a sheet of choices. */
export function ChoiceFilter<V extends string>({
  title,
  anyLabel,
  choices,
  value,
  onChange,
}: Props<V>): ReactNode {
  const [open, setOpen] = useState(false);
  const chosen = choices.find(choice => choice.value === value);

  function choose(next: V | undefined): void {
    setOpen(false);
    onChange(next);
  }

  return (
    <>
      <NarrowingChip
        chooses={title}
        label={chosen?.label ?? anyLabel}
        on={chosen !== undefined}
        onPress={() => setOpen(true)}
      />
      {open && (
        <Sheet title={title} onClose={() => setOpen(false)}>
          <RowGroup>
            <OptionRow
              label={anyLabel}
              chosen={!chosen}
              onPress={() => choose(undefined)}
            />
            {choices.map(choice => (
              <OptionRow
                key={choice.value}
                label={choice.label}
                detail={choice.detail}
                chosen={choice === chosen}
                onPress={() => choose(choice.value)}
              />
            ))}
          </RowGroup>
        </Sheet>
      )}
    </>
  );
}
