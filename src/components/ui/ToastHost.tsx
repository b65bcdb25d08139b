import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import {useEffect, type ReactNode} from 'react';
import {
  AccessibilityInfo,
  KeyboardAvoidingView,
  StyleSheet,
  View,
} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {useToast, type Toast} from '@/store/toast';
import {FLOATING} from '@/theme/shadows';
import {Icon} from './Icon';
import {Text} from './Text';

const SHOWN_MS = {done: 2500, failed: 7000};

const LOOKS = {
  done: {role: 'status', box: 'bg-ink', icon: CircleCheck, tone: 'goodBright'},
  failed: {role: 'alert', box: 'bg-bad-deep', icon: CircleAlert, tone: 'white'},
} as const;

const TAB_BAR_ROOM = 64;
const FOOTER_ROOM = 88;

/** Shows the latest toast near the thumb, above the tabs, the main button and the keyboard. Taps pass through it. */
export function ToastHost(): ReactNode {
  const toast = useToast(state => state.toast);
  const underKeyboard = useSafeAreaInsets().bottom + TAB_BAR_ROOM;

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.text);
    const timer = setTimeout(
      () => useToast.setState({toast: null}),
      SHOWN_MS[toast.tone],
    );
    return () => clearTimeout(timer);
  }, [toast]);

  // It stays mounted between toasts, or it would miss a keyboard that is already open.
  return (
    <KeyboardAvoidingView
      pointerEvents="none"
      behavior="padding"
      keyboardVerticalOffset={-underKeyboard}
      style={StyleSheet.absoluteFill}>
      <View
        className="flex-1 items-center justify-end px-7"
        style={{paddingBottom: underKeyboard + FOOTER_ROOM}}>
        {toast && <ToastPill toast={toast} />}
      </View>
    </KeyboardAvoidingView>
  );
}

function ToastPill({toast}: {toast: Toast}): ReactNode {
  const {role, box, icon, tone} = LOOKS[toast.tone];
  return (
    <View
      role={role}
      style={FLOATING}
      className={`min-h-12 max-w-full flex-row items-center gap-2.5 rounded-3xl py-2.5 px-4 ${box}`}>
      <Icon glyph={icon} tone={tone} />
      <Text size="label" tone="white" className="shrink">
        {toast.text}
      </Text>
    </View>
  );
}
