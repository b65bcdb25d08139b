import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import {useEffect, type ReactNode} from 'react';
import {AccessibilityInfo, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {useToast} from '@/store/toast';
import {Icon} from './Icon';
import {Text} from './Text';

const SHOWN_MS = {done: 2500, failed: 7000};

/** Shows the latest toast at the top, clear of the keyboard. Taps pass through it. */
export function ToastHost(): ReactNode {
  const toast = useToast(state => state.toast);
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.text);
    const timer = setTimeout(
      () => useToast.setState({toast: null}),
      SHOWN_MS[toast.tone],
    );
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  const done = toast.tone === 'done';
  return (
    <View
      pointerEvents="none"
      className="absolute w-full px-4"
      style={{top: insets.top + 8}}>
      <View
        role="status"
        className={`min-h-[52px] flex-row items-center gap-3 rounded-2xl px-4 py-2.5 ${done ? 'bg-ink' : 'bg-bad-deep'}`}>
        <Icon
          glyph={done ? CircleCheck : CircleAlert}
          tone={done ? 'goodBright' : 'white'}
        />
        <Text size="label" tone="white" className="flex-1">
          {toast.text}
        </Text>
      </View>
    </View>
  );
}
