import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import {useState, type ReactNode} from 'react';
import {Pressable} from 'react-native';

import {useWords} from '@/hooks/useWords';
import {Icon} from '../ui/Icon';
import {Input, type InputProps} from './Input';

interface Props extends Omit<InputProps, 'value'> {
  defaultValue: string;
  onChangeText(text: string): void;
}

/** It holds its own text. In a sheet, a value from outside arrives a render late, and a phone would undo each key. */
export function SearchBox({
  defaultValue,
  onChangeText,
  ...props
}: Props): ReactNode {
  const t = useWords();
  const [text, setText] = useState(defaultValue);

  function type(typed: string): void {
    setText(typed);
    onChangeText(typed);
  }

  const clear = (
    <Pressable
      role="button"
      aria-label={t('common.clearSearch')}
      onPress={() => type('')}
      className="h-11 w-11 items-end justify-center active:opacity-60">
      <Icon glyph={X} tone="muted" />
    </Pressable>
  );
  return (
    <Input
      hideLabel
      placeholder={props.label}
      autoCorrect={false}
      returnKeyType="search"
      before={<Icon glyph={Search} tone="muted" />}
      after={text !== '' && clear}
      value={text}
      onChangeText={type}
      {...props}
    />
  );
}
