import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type {ReactNode} from 'react';
import {Pressable} from 'react-native';

import {useWords} from '@/hooks/useWords';
import {Icon} from '../ui/Icon';
import {Input, type InputProps} from './Input';

interface Props extends InputProps {
  value: string;
  onChangeText(text: string): void;
}

export function SearchBox(props: Props): ReactNode {
  const t = useWords();
  const clear = (
    <Pressable
      role="button"
      aria-label={t('common.clearSearch')}
      onPress={() => props.onChangeText('')}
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
      after={props.value !== '' && clear}
      {...props}
    />
  );
}
