import {useNavigation} from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type {ReactNode} from 'react';
import {View} from 'react-native';

import {useWords} from '@/hooks/useWords';
import {IconButton} from './IconButton';
import {Text, type TextSize} from './Text';

export interface HeaderProps {
  title: string;
  subtitle?: string;
  /** A small line above the title. */
  overline?: string;
  /** Buttons at the end of the line. */
  actions?: ReactNode;
  /** A screen with nothing behind it: a large title, and no Back. */
  root?: boolean;
}

const LONG_TITLE = 24;

/** A long name is set a size smaller, so that two lines hold most of it. */
function titleSize(title: string, root?: boolean): TextSize {
  if (title.length > LONG_TITLE) return root ? 'heading' : 'strong';
  return root ? 'title' : 'heading';
}

export function Header({
  title,
  subtitle,
  overline,
  actions,
  root,
}: HeaderProps): ReactNode {
  const t = useWords();
  const navigation = useNavigation();
  return (
    <View className="min-h-[68px] flex-row items-center gap-3 px-5 py-3">
      {!root && (
        <IconButton
          label={t('common.back')}
          icon={ArrowLeft}
          directional
          onPress={navigation.goBack}
        />
      )}
      <View className="flex-1">
        {overline ? (
          <Text size="caption" tone="muted">
            {overline}
          </Text>
        ) : null}
        <Text role="heading" size={titleSize(title, root)} numberOfLines={2}>
          {title}
        </Text>
        {subtitle ? (
          <Text size="caption" tone="muted" numberOfLines={2}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {actions ? (
        <View className="flex-row items-center gap-2">{actions}</View>
      ) : null}
    </View>
  );
}
