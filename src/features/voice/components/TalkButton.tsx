import Mic from 'lucide-react-native/icons/mic';
import AudioLines from 'lucide-react-native/icons/audio-lines';
import {useRef, useState, type ReactNode} from 'react';
import {ActivityIndicator, Pressable, View} from 'react-native';

import {Icon} from '@/components/ui/Icon';
import {Text} from '@/components/ui/Text';
import {useWords} from '@/hooks/useWords';
import {colors} from '@/theme/colors';
import type {Stage} from '../useListening';

/** A thumb wanders while its owner talks. */
const WANDER = 120;
const LONGEST_TAP_MS = 500;

interface Props {
  stage: Stage;
  onStart(): void;
  onStop(): void;
}

/** Listens while it is held. A tap starts it and another stops it, which is how a screen reader works it. */
export function TalkButton({stage, onStart, onStop}: Props): ReactNode {
  const t = useWords();
  const [touchedAt, setTouchedAt] = useState<number | null>(null);
  const cameByTouch = useRef(false);
  const isIdle = stage === 'idle';
  const toggle = isIdle ? onStart : onStop;
  const label = {
    idle: t('voice.hold'),
    listening: t(touchedAt === null ? 'voice.tapToFinish' : 'voice.letGo'),
    finishing: t('voice.finishing'),
  }[stage];

  function touch(): void {
    cameByTouch.current = true;
    setTouchedAt(Date.now());
    toggle();
  }

  // Timed here, since `onLongPress` never comes if the thumb moves a little.
  function release(): void {
    if (touchedAt !== null && Date.now() - touchedAt > LONGEST_TAP_MS) onStop();
    setTouchedAt(null);
  }

  function press(): void {
    if (!cameByTouch.current) toggle();
    cameByTouch.current = false;
  }

  return (
    <Pressable
      role="button"
      aria-label={label}
      accessibilityHint={isIdle ? t('voice.holdHint') : undefined}
      aria-busy={stage === 'finishing'}
      pressRetentionOffset={WANDER}
      onPressIn={touch}
      onPressOut={release}
      onPress={press}
      className="items-center gap-1">
      <View
        className={`pointer-events-none rounded-full p-2.5 ${isIdle ? 'bg-accent-wash' : 'bg-bad-border'}`}>
        <View
          className={`h-20 w-20 items-center justify-center rounded-full ${isIdle ? 'bg-accent' : 'bg-bad'}`}>
          {stage === 'finishing' ? (
            <ActivityIndicator aria-hidden color={colors.white} />
          ) : (
            <Icon glyph={isIdle ? Mic : AudioLines} tone="white" size={36} />
          )}
        </View>
      </View>
      <Text size="strong" className="text-center">
        {label}
      </Text>
    </Pressable>
  );
}
