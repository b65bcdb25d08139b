import {useId, type ReactNode} from 'react';

import {LANGUAGE_NAMES, LANGUAGES, type Language} from '@domain/languages';

export interface Choice<V> {
  value: V;
  label: string;
}

interface Props<V> {
  /** What is being chosen, for screen readers. */
  label: string;
  choices: readonly Choice<V>[];
  value: V | null;
  onChange(value: V): void;
}

/** Chooses one of a few. They are radio buttons, so the arrow keys work. */
export function Chips<V extends string>({
  label,
  choices,
  value,
  onChange,
}: Props<V>): ReactNode {
  const group = useId();
  return (
    <div role="radiogroup" aria-label={label} className="chips">
      {choices.map(choice => (
        <label key={choice.value}>
          <input
            type="radio"
            name={group}
            checked={choice.value === value}
            onChange={() => onChange(choice.value)}
          />
          <span>{choice.label}</span>
        </label>
      ))}
    </div>
  );
}

export function LanguageChips(
  props: Omit<Props<Language>, 'choices'>,
): ReactNode {
  return (
    <Chips
      choices={LANGUAGES.map(value => ({value, label: LANGUAGE_NAMES[value]}))}
      {...props}
    />
  );
}
