import {
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import X from 'lucide-react-native/icons/x';
import {
  createContext,
  useCallback,
  useEffect,
  useLayoutEffect,
  useRef,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import {BackHandler, Keyboard, Pressable, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {useFieldInView} from '@/hooks/useFieldInView';
import {askToDiscard} from '@/hooks/useLeaveGuard';
import {useSheetStack} from '@/hooks/useSheetStack';
import {useWords} from '@/hooks/useWords';
import {IconButton} from './IconButton';
import {Layer} from './Layer';
import {Pending, type LoadedProps} from './Loaded';
import {Text} from './Text';

/** How far the sheet around an `Input` has got. Null outside one. */
export const SheetStageContext = createContext<'opening' | 'open' | null>(null);

const QUICK = {duration: 180};
const DRAG_SLOP: [number, number] = [-8, 8];

interface Props extends PropsWithChildren {
  title: string;
  /** The user closed it. Stop rendering the sheet, or go back if it is a route. */
  onClose(): void;
  /** It holds typing, so closing asks first. */
  unsaved?: boolean;
  /** A form's main action. It stays above the keyboard while the rest scrolls. */
  footer?: ReactNode;
}

/** A bottom sheet, open for as long as it is rendered. Android's back button closes it first. */
export function Sheet({
  title,
  onClose,
  unsaved = false,
  footer,
  children,
}: Props): ReactNode {
  const t = useWords();
  const insets = useSafeAreaInsets();
  const modal = useRef<BottomSheetModal>(null);
  const rendered = useRef(true);
  const scroller = useFieldInView();
  const {isInFront} = useSheetStack();
  const [footerHeight, setFooterHeight] = useState(0);
  const [stage, setStage] = useState<'opening' | 'open'>('opening');

  const close = useCallback(async (): Promise<void> => {
    if (!unsaved || (await askToDiscard(t))) modal.current?.dismiss();
  }, [unsaved, t]);

  useLayoutEffect(() => {
    const sheet = modal.current;
    Keyboard.dismiss();
    sheet?.present();
    rendered.current = true;
    return () => {
      rendered.current = false;
      // Left to close by itself, the sheet stops short if the keyboard or a finger moves it, and stays for good.
      sheet?.dismiss({duration: 0});
    };
  }, []);

  useEffect(() => {
    if (!isInFront) return;
    const back = BackHandler.addEventListener('hardwareBackPress', () => {
      close();
      return true;
    });
    return () => back.remove();
  }, [close, isInFront]);

  const Backdrop = useCallback(
    ({style}: BottomSheetBackdropProps) => (
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={close}
        style={style}
        className="bg-ink/50"
      />
    ),
    [close],
  );

  return (
    <BottomSheetModal
      ref={modal}
      // The library also reports a sheet that closed because its owner stopped rendering it.
      onDismiss={() => rendered.current && onClose()}
      onChange={index => index === 0 && setStage('open')}
      stackBehavior="push"
      animationConfigs={QUICK}
      topInset={insets.top + 12}
      enablePanDownToClose={!unsaved}
      // Otherwise, on Android, the sheet takes the drags of a row that scrolls sideways.
      activeOffsetY={DRAG_SLOP}
      failOffsetX={DRAG_SLOP}
      keyboardBlurBehavior="restore"
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      backdropComponent={Backdrop}
      backgroundComponent={Background}
      handleComponent={Handle}>
      <Layer
        covered={!isInFront}
        onAccessibilityEscape={close}
        role="dialog"
        aria-modal
        aria-label={title}
        className="flex-1">
        <BottomSheetScrollView
          ref={scroller}
          keyboardShouldPersistTaps="handled"
          showsVerticalScrollIndicator={false}>
          {/* The sheet takes its height from this, so it leaves room for the footer. */}
          <View
            className="gap-3 px-5"
            style={{paddingBottom: footer ? footerHeight : insets.bottom + 16}}>
            <View className="flex-row items-center gap-3">
              <Text
                role="heading"
                size="heading"
                numberOfLines={2}
                className="flex-1">
                {title}
              </Text>
              <IconButton label={t('common.close')} icon={X} onPress={close} />
            </View>
            <SheetStageContext value={stage}>{children}</SheetStageContext>
          </View>
        </BottomSheetScrollView>
        {footer ? (
          <View
            onLayout={event => setFooterHeight(event.nativeEvent.layout.height)}
            className="absolute bottom-0 w-full bg-white px-5 pt-3"
            style={{paddingBottom: insets.bottom + 16}}>
            {footer}
          </View>
        ) : null}
      </Layer>
    </BottomSheetModal>
  );
}

function Background({style}: BottomSheetBackgroundProps): ReactNode {
  return (
    <View
      pointerEvents="none"
      style={style}
      className="rounded-t-3xl bg-white"
    />
  );
}

function Handle(): ReactNode {
  return (
    <View className="items-center pb-1 pt-2.5">
      <View className="h-1 w-10 rounded-full bg-faint" />
    </View>
  );
}

/** For a sheet whose form needs data first. It opens once that is read, or to show the failure. */
export function LoadedSheet<T>({
  reading,
  onClose,
  children,
}: LoadedProps<T> & Pick<Props, 'onClose'>): ReactNode {
  const t = useWords();
  // The last data is held, so that the form and its typing wait under a failure.
  const [data, setData] = useState(reading.data);
  if (reading.data !== undefined && reading.data !== data)
    setData(reading.data);

  return (
    <>
      {data !== undefined && children(data)}
      {reading.error ? (
        <Sheet
          title={t('problems.crashTitle')}
          unsaved={data !== undefined}
          onClose={onClose}>
          <Pending reading={reading} />
        </Sheet>
      ) : null}
    </>
  );
}
