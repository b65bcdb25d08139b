import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs';
import {useContext, type PropsWithChildren, type ReactNode} from 'react';
import {KeyboardAvoidingView, ScrollView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {useFieldInView} from '@/hooks/useFieldInView';
import {SyncBanner} from '../sync/SyncBanner';
import {Header, type HeaderProps} from './Header';
import {Pending, type LoadedProps} from './Loaded';

interface Props extends PropsWithChildren, Partial<HeaderProps> {
  /** The main action. It stays under the thumb, and above the keyboard. */
  footer?: ReactNode;
  /** The content does its own scrolling and gutters, as a `List` does. */
  fixed?: boolean;
}

/** A whole screen: header, content and footer, clear of the system's bars and the keyboard. */
export function Screen({
  title,
  footer,
  fixed,
  children,
  ...header
}: Props): ReactNode {
  const insets = useSafeAreaInsets();
  const scroller = useFieldInView();
  const aboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const bottomInset = aboveTabBar ? 0 : insets.bottom;

  return (
    // Android draws edge to edge, so its window no longer shrinks for the keyboard either.
    // The keyboard covers the bottom inset, which then needs no room of its own.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottomInset}
      style={{flex: 1}}>
      <View className="flex-1 bg-ground" style={{paddingTop: insets.top}}>
        {title !== undefined && <Header title={title} {...header} />}
        <SyncBanner />
        {fixed ? (
          <View className="flex-1">{children}</View>
        ) : (
          <ScrollView
            // With no control inside it, a keyboard could not scroll it otherwise.
            tabIndex={0}
            ref={scroller}
            className="flex-1"
            contentContainerClassName="grow gap-3 px-5 pb-5"
            keyboardShouldPersistTaps="handled"
            showsVerticalScrollIndicator={false}>
            {children}
          </ScrollView>
        )}
        {footer ? (
          <View className="gap-2 border-t border-border bg-white px-5 py-3">
            {footer}
          </View>
        ) : null}
        <View
          className={footer ? 'bg-white' : 'bg-ground'}
          style={{height: bottomInset}}
        />
      </View>
    </KeyboardAvoidingView>
  );
}

/** For a screen whose header or form needs data first. Until then it shows Back and a skeleton. */
export function LoadedScreen<T>({
  reading,
  children,
}: LoadedProps<T>): ReactNode {
  const {data, error} = reading;
  const pending = (
    <Screen title="">
      <Pending reading={reading} />
    </Screen>
  );
  if (data === undefined) return pending;

  return (
    <>
      {/* A failed read hides the old figures, but a form must keep what was typed. */}
      <View style={{flex: 1, display: error ? 'none' : 'flex'}}>
        {children(data)}
      </View>
      {error ? pending : null}
    </>
  );
}
