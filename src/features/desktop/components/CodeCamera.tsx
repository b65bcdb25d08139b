import CameraOff from 'lucide-react-native/icons/camera-off';
import {useState, type ReactNode} from 'react';
import {ActivityIndicator, View} from 'react-native';
import Svg, {Path} from 'react-native-svg';

import {Blank} from '@/components/ui/Blank';
import {Button} from '@/components/ui/Button';
import {Text} from '@/components/ui/Text';
import {useServices} from '@/hooks/useServices';
import {useWords} from '@/hooks/useWords';
import {colors} from '@/theme/colors';

const CORNERS =
  'M14 28v-9a5 5 0 0 1 5-5h9M72 14h9a5 5 0 0 1 5 5v9M86 72v9a5 5 0 0 1-5 5h-9M28 86h-9a5 5 0 0 1-5-5v-9';

interface Props {
  busy: boolean;
  onCode(text: string): void;
}

/** The camera's picture with corners to aim by, or why there is none. */
export function CodeCamera({busy, onCode}: Props): ReactNode {
  const t = useWords();
  const {qrScanner, openSettings} = useServices();
  const access = qrScanner.useAccess();
  const [failed, setFailed] = useState(false);

  if (access === 'refused')
    return (
      <Blank
        icon={CameraOff}
        title={t('linking.cameraRefusedTitle')}
        message={t('linking.cameraRefusedBody')}>
        <Button label={t('common.openSettings')} onPress={openSettings} />
      </Blank>
    );
  if (failed)
    return (
      <Blank
        icon={CameraOff}
        title={t('linking.cameraFailedTitle')}
        message={t('linking.cameraFailedBody')}>
        <Button label={t('common.tryAgain')} onPress={() => setFailed(false)} />
      </Blank>
    );
  return (
    <>
      <Text tone="label">{t('linking.aim')}</Text>
      <View className="aspect-square w-full overflow-hidden rounded-3xl bg-ink">
        {access === 'granted' && (
          <qrScanner.Viewfinder
            onCode={onCode}
            onError={() => setFailed(true)}
          />
        )}
        <View aria-hidden className="pointer-events-none absolute inset-0">
          <Svg width="100%" height="100%" viewBox="0 0 100 100">
            <Path
              d={CORNERS}
              fill="none"
              stroke={colors.accent.light}
              strokeWidth={1.4}
              strokeLinecap="round"
            />
          </Svg>
        </View>
        {busy && (
          <View className="absolute inset-0 items-center justify-center bg-ink/80">
            <ActivityIndicator
              aria-label={t('common.loading')}
              size="large"
              color={colors.white}
            />
          </View>
        )}
      </View>
    </>
  );
}
