import {useEffect, useState, type ReactNode} from 'react';
import {AccessibilityInfo, Keyboard, ScrollView, View} from 'react-native';
import Modal from 'react-native-modal';
import {
  useSafeAreaFrame,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';

import {useDirection, useWords} from '@/hooks/useWords';
import {useDialog} from '@/store/dialog';
import {colors} from '@/theme/colors';
import {Button} from './Button';
import {Directed} from './Directed';
import {Text} from './Text';

const FADE_MS = 120;

/** Shows the questions put with `ask`. */
export function DialogHost(): ReactNode {
  const t = useWords();
  const direction = useDirection();
  const question = useDialog(state => state.asked.at(0));
  const [answer, setAnswer] = useState<boolean | null>(null);
  const frame = useSafeAreaFrame();
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (!question) return;
    Keyboard.dismiss();
    AccessibilityInfo.announceForAccessibility(question.title);
  }, [question]);

  if (!question) return null;

  function finish(): void {
    useDialog.setState(({asked}) => ({asked: asked.slice(1)}));
    setAnswer(null);
    question?.answer(answer === true);
  }

  return (
    <Modal
      isVisible={answer === null}
      // While a native modal is going away, iOS refuses to show the next dialog, the camera or the share sheet.
      coverScreen={false}
      deviceWidth={frame.width}
      deviceHeight={frame.height}
      onBackdropPress={() => setAnswer(false)}
      onBackButtonPress={() => setAnswer(false)}
      onModalHide={finish}
      animationIn="fadeIn"
      animationOut="fadeOut"
      animationInTiming={FADE_MS}
      animationOutTiming={FADE_MS}
      backdropTransitionInTiming={FADE_MS}
      backdropTransitionOutTiming={FADE_MS}
      backdropColor={colors.ink}
      backdropOpacity={0.5}
      style={{paddingTop: insets.top, paddingBottom: insets.bottom}}>
      <Directed
        role="dialog"
        aria-modal
        aria-label={question.title}
        onAccessibilityEscape={() => setAnswer(false)}
        direction={direction}
        className="max-h-full w-full max-w-[340px] self-center rounded-3xl bg-white">
        <ScrollView contentContainerClassName="gap-3 p-5">
          <Text role="heading" size="heading">
            {question.title}
          </Text>
          {question.message ? (
            <Text tone="label">{question.message}</Text>
          ) : null}
          {question.detail}
          <View className="mt-2 gap-2">
            <Button
              look={question.danger ? 'danger' : 'primary'}
              label={question.yes}
              onPress={() => setAnswer(true)}
            />
            <Button
              look="secondary"
              label={question.no ?? t('common.cancel')}
              onPress={() => setAnswer(false)}
            />
          </View>
        </ScrollView>
      </Directed>
    </Modal>
  );
}
