import {File} from 'expo-file-system';
import {Linking, Platform} from 'react-native';
import Share, {Social, type ShareSingleOptions} from 'react-native-share';

import {
  SHARED_FILES_KEPT_MS,
  type PhotoToShare,
  type Sharing,
} from '@/services/documents';
import {clearSharedBefore, newSharedFolder} from './sharedCache';

const PDF_TYPE = 'application/pdf';

const WHATSAPPS = [
  {androidPackage: 'com.whatsapp', social: Social.Whatsapp},
  {androidPackage: 'com.whatsapp.w4b', social: Social.Whatsappbusiness},
] as const;

/** The library's native code reads this option, but its types leave it out. */
type ChatOptions = ShareSingleOptions & {whatsAppNumber: string};

/** WhatsApp takes the country code and the number, with no plus. */
function whatsAppNumber(phone: string): string {
  return phone.replace(/\D/g, '');
}

async function copyToCache(photos: PhotoToShare[]): Promise<string[]> {
  clearSharedBefore(
    'shared-photos',
    new Date(Date.now() - SHARED_FILES_KEPT_MS),
  );
  const batch = newSharedFolder('shared-photos');

  return Promise.all(
    photos.map(async ({uri, name}) => {
      const copy = new File(batch, name);
      await new File(uri).copy(copy);
      return copy.uri;
    }),
  );
}

export const sharing: Sharing = {
  async pdfToWhatsApp(pdf, phone) {
    // On an iPhone the chat would get the file's path, as text.
    if (Platform.OS !== 'android') return false;

    for (const {androidPackage, social} of WHATSAPPS) {
      // Sharing to an absent app opens the Play Store, and reports no error.
      const {isInstalled} = await Share.isPackageInstalled(androidPackage);
      if (!isInstalled) continue;
      const chat: ChatOptions = {
        social,
        url: pdf.uri,
        type: PDF_TYPE,
        whatsAppNumber: whatsAppNumber(phone),
      };
      await Share.shareSingle(chat);
      return true;
    }
    return false;
  },

  async textToWhatsApp(text, phone) {
    const chat = `whatsapp://send?phone=${whatsAppNumber(phone)}&text=${encodeURIComponent(text)}`;
    if (!(await Linking.canOpenURL(chat))) return false;
    await Linking.openURL(chat);
    return true;
  },

  async pdf(pdf) {
    await Share.open({url: pdf.uri, type: PDF_TYPE, failOnCancel: false});
  },

  async photos(photos) {
    await Share.open({
      urls: await copyToCache(photos),
      type: 'image/jpeg',
      failOnCancel: false,
    });
  },

  async text(message) {
    await Share.open({message, failOnCancel: false});
  },
};
