import type {Messages} from '../messages';

export const photos: Messages['photos'] = {
  take: 'फ़ोटो खींचें',
  choose: 'गैलरी से चुनें',
  cameraRefused:
    'जमाबाकी को कैमरे की अनुमति नहीं है। गैलरी से फ़ोटो चुनें, या सेटिंग में अनुमति दें।',
};
