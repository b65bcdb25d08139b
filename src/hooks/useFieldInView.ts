import {useEffect, useRef, type RefObject} from 'react';
import {Keyboard, TextInput, type ScrollView} from 'react-native';

/** Enough for a field's hint or error. */
const ROOM_BELOW = 32;

function revealFocusedField(scroller: ScrollView): void {
  const field = TextInput.State.currentlyFocusedInput();
  const frame = scroller.getNativeScrollRef();
  if (!field || !frame) return;

  // It answers only for a field that is inside this scroll view.
  field.measureLayout(frame, (_left, top, _width, height) => {
    const shown = frame.getBoundingClientRect();
    if (field.getBoundingClientRect().bottom + ROOM_BELOW > shown.bottom)
      scroller.scrollTo({y: top + height + ROOM_BELOW - shown.height});
  });
}

/** A scroll view's ref. When the keyboard shortens the view, Android keeps the focused field in it, and iOS needs this. */
export function useFieldInView(): RefObject<ScrollView | null> {
  const scroller = useRef<ScrollView>(null);
  useEffect(() => {
    const showing = Keyboard.addListener('keyboardDidShow', () => {
      if (scroller.current) revealFocusedField(scroller.current);
    });
    return () => showing.remove();
  }, []);
  return scroller;
}
