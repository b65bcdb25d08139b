import SearchX from 'lucide-react-native/icons/search-x';
import type {PropsWithChildren, ReactNode} from 'react';
import {View} from 'react-native';

import {useWords} from '@/hooks/useWords';
import {Icon, type Glyph} from './Icon';
import {Text} from './Text';

interface Props extends PropsWithChildren {
  icon: Glyph;
  title: string;
  message?: string;
}

/** Stands where there is nothing to show. Its children are the buttons for the next step. */
export function Blank({icon, title, message, children}: Props): ReactNode {
  return (
    <View className="items-center gap-1.5 rounded-2xl border border-border bg-white px-5 py-7">
      <View className="mb-2 h-14 w-14 items-center justify-center rounded-full bg-accent-wash">
        <Icon glyph={icon} tone="accent" size={26} />
      </View>
      <Text size="heading" className="text-center">
        {title}
      </Text>
      {message ? (
        <Text size="label" tone="muted" className="text-center">
          {message}
        </Text>
      ) : null}
      {children ? (
        <View className="mt-4 gap-2 self-stretch">{children}</View>
      ) : null}
    </View>
  );
}

export function NoMatch({children}: PropsWithChildren): ReactNode {
  const t = useWords();
  return (
    <Blank
      icon={SearchX}
      title={t('common.noMatchTitle')}
      message={t('common.noMatchBody')}>
      {children}
    </Blank>
  );
}
