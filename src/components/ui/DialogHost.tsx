import {useState, type ReactNode} from 'react';
import {ScrollView, View} from 'react-native';
import Modal from 'react-native-modal';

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
  if (!question) return null;

  function finish(): void {
    useDialog.setState(({asked}) => ({asked: asked.slice(1)}));
    setAnswer(null);
    question?.answer(answer === true);
  }

  return (
    <Modal
      isVisible={answer === null}
      aria-label={question.title}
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
      statusBarTranslucent>
      <Directed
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
