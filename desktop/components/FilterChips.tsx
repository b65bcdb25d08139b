import type {ReactNode} from 'react';

import {useWords} from '../language';
import {choose, useRoute} from '../route';
import {Chips, type Choice} from './Chips';

/** The choice that the address names, or undefined for all. */
export function useFilter<C extends Choice<string>>(
  name: string,
  choices: readonly C[],
): C | undefined {
  const chosen = useRoute(route => route.choices[name]);
  return choices.find(choice => choice.value === chosen);
}

interface Props {
  name: string;
  choices: readonly Choice<string>[];
  /** The words for no filter. */
  all?: string;
}

export function FilterChips({name, choices, all}: Props): ReactNode {
  const t = useWords();
  return (
    <Chips
      label={t('parties.show')}
      choices={[{value: '', label: all ?? t('common.all')}, ...choices]}
      value={useFilter(name, choices)?.value ?? ''}
      onChange={value => choose({[name]: value})}
    />
  );
}
