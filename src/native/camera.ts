import ImageResizer from '@bam.tech/react-native-image-resizer';
import {File, Paths} from 'expo-file-system';
import {launchCamera, launchImageLibrary} from 'react-native-image-picker';
import {VisionCamera} from 'react-native-vision-camera';

import type {Camera} from '@/services/photos';

const LAUNCHERS = {camera: launchCamera, gallery: launchImageLibrary};
const FORMATS = {jpg: 'JPEG', png: 'PNG'} as const;

export const camera: Camera = {
  async pick(source) {
    // The picker does not ask for the camera, nor say clearly that it was refused.
    if (source === 'camera' && !(await VisionCamera.requestCameraPermission()))
      return 'refused';

    const answer = await LAUNCHERS[source]({mediaType: 'photo'});
    if (answer.didCancel) return 'cancelled';
    const uri = answer.assets?.[0]?.uri;
    if (!uri)
      throw new Error(
        `The picker gave no photo: ${answer.errorMessage ?? answer.errorCode}`,
      );
    return {uri};
  },

  async resize(uri, {longestSide, format, quality}) {
    const rotation = 0;
    const outputPath = null;
    // A photo's metadata can say where it was taken.
    const keepMetadata = false;
    const resized = await ImageResizer.createResizedImage(
      uri,
      longestSide,
      longestSide,
      FORMATS[format],
      quality,
      rotation,
      outputPath,
      keepMetadata,
      {mode: 'contain', onlyScaleDown: true},
    );
    return {uri: resized.uri, bytes: resized.size};
  },

  discard(uri) {
    // Anything else is the gallery's own, or in a folder that iOS empties itself.
    if (!uri.startsWith(Paths.cache.uri)) return;
    const file = new File(uri);
    if (file.exists) file.delete();
  },
};
