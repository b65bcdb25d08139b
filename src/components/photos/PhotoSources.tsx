import Camera from 'lucide-react-native/icons/camera';
import CameraOff from 'lucide-react-native/icons/camera-off';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Images from 'lucide-react-native/icons/images';
import {useState, type ReactNode} from 'react';

import {useServices} from '@/hooks/useServices';
import {useTask} from '@/hooks/useTask';
import {useWords} from '@/hooks/useWords';
import type {PhotoSize, PhotoSource} from '@/services/photos';
import {showFailure} from '@/store/toast';
import {Notice} from '../ui/Notice';
import {TextButton} from '../ui/TextButton';
import {keepPhoto} from './keepPhoto';
import {View} from 'react-native';
import {Button} from '../ui/Button';

interface Props {
  sizes: PhotoSize[];
  onKept(storagePath: string): void;
}

/** Offers the camera and the gallery, and stores the photo that is chosen. */
export function PhotoSources({sizes, onKept}: Props): ReactNode {
  const t = useWords();
  const services = useServices();
  const [refused, setRefused] = useState(false);

  const pick = useTask(
    async (source: PhotoSource) => {
      const picked = await services.camera.pick(source);
      if (picked === 'refused') setRefused(true);
      else if (picked !== 'cancelled')
        onKept(await keepPhoto(services, picked.uri, sizes));
    },
    error => showFailure(error, 'problems.photoFailed'),
  );

  return (
    <>
      {refused && (
        <Notice wash="late" icon={CameraOff} text={t('photos.cameraRefused')}>
          <TextButton
            label={t('common.openSettings')}
            onPress={services.openSettings}
          />
        </Notice>
      )}
      {pick.busy && <Notice icon={Hourglass} text={t('photos.preparing')} />}
      <View className="gap-2">
        <Button
          look={refused ? 'secondary' : 'primary'}
          icon={Camera}
          label={t('photos.take')}
          onPress={() => pick.run('camera')}
        />
        <Button
          look={refused ? 'primary' : 'secondary'}
          icon={Images}
          label={t('photos.choose')}
          onPress={() => pick.run('gallery')}
        />
      </View>
    </>
  );
}
