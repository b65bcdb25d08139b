import {BottomSheetTextInput} from '@gorhom/bottom-sheet';
import {
  useContext,
  useEffect,
  useImperativeHandle,
  useRef,
  useState,
  type ReactNode,
  type Ref,
} from 'react';
import {StyleSheet, TextInput, type TextInputProps} from 'react-native';

import {colors} from '@/theme/colors';
import {Directed, useLayoutDirection} from '../ui/Directed';
import {SheetStageContext} from '../ui/Sheet';
import {FieldFrame, type FrameProps} from './FieldFrame';

export interface InputProps
  extends
    FrameProps,
    Omit<TextInputProps, 'style' | 'className' | 'selectTextOnFocus'> {
  ref?: Ref<TextInput>;
  /** Inside the box, before the text. */
  before?: ReactNode;
  after?: ReactNode;
  /** For the amount that a form is about. */
  large?: boolean;
  /** For a phone number or an address, which read from the left in every language. */
  alwaysLtr?: boolean;
  /** Selects the text on focus, so that typing replaces it. */
  typeOver?: boolean;
}

export function Input({
  label,
  hideLabel,
  hint,
  error,
  before,
  after,
  large,
  alwaysLtr,
  typeOver,
  autoFocus,
  ref,
  onFocus,
  onBlur,
  ...props
}: InputProps): ReactNode {
  const [focused, setFocused] = useState(false);
  const layout = useLayoutDirection();
  const direction = alwaysLtr ? 'ltr' : layout;
  const sheetStage = useContext(SheetStageContext);
  // The sheet's own input lifts it above the keyboard.
  const Box = (
    sheetStage ? BottomSheetTextInput : TextInput
  ) as typeof TextInput;
  const restingBorder = focused ? 'border-accent' : 'border-border';

  const box = useRef<TextInput>(null);
  useImperativeHandle(ref, () => box.current as TextInput, []);

  // A sheet hears of the keyboard only as it comes up. Taking the focus at once would keep up the
  // keyboard of the field before, and the sheet would open behind it.
  const [startsFocused] = useState(autoFocus);
  useEffect(() => {
    const isTyping = Boolean(TextInput.State.currentlyFocusedInput());
    if (startsFocused && sheetStage === 'open' && !isTyping)
      box.current?.focus();
  }, [startsFocused, sheetStage]);

  return (
    <FieldFrame label={label} hideLabel={hideLabel} hint={hint} error={error}>
      <Directed
        direction={direction}
        className={`flex-row items-center gap-2.5 rounded-xl border bg-white px-4 ${error ? 'border-bad' : restingBorder}`}>
        {before}
        <Box
          ref={box}
          autoFocus={startsFocused && sheetStage !== 'opening'}
          // Left on, Android selects again when the first digit moves the layout, and 250 is typed as 50.
          selectTextOnFocus={typeOver && !focused}
          aria-label={label}
          placeholderTextColor={colors.muted}
          cursorColor={colors.accent.DEFAULT}
          maxFontSizeMultiplier={1.5}
          style={[styles.text, large && styles.large, ALIGNED[direction]]}
          onFocus={event => {
            setFocused(true);
            // iOS does not select by itself on a tap.
            if (typeOver && props.value)
              box.current?.setSelection(0, props.value.length);
            onFocus?.(event);
          }}
          onBlur={event => {
            setFocused(false);
            onBlur?.(event);
          }}
          {...props}
        />
        {after}
      </Directed>
    </FieldFrame>
  );
}

// The sheet's input takes no classes.
const styles = StyleSheet.create({
  text: {
    flex: 1,
    minWidth: 0,
    minHeight: 54,
    paddingHorizontal: 0,
    paddingVertical: 8,
    fontSize: 16,
    color: colors.ink,
  },
  large: {minHeight: 62, fontSize: 26, fontWeight: '700'},
});

// iOS mirrors an input's alignment in a right-to-left layout and Android does not, so its own layout is fixed.
const ALIGNED = {
  ltr: {direction: 'ltr', writingDirection: 'ltr', textAlign: 'left'},
  rtl: {direction: 'ltr', writingDirection: 'rtl', textAlign: 'right'},
} as const;
