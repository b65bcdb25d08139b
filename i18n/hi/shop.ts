import type {Messages} from '../messages';

export const shop: Messages['shop'] = {
  setupTitle: 'अपनी दुकान बनाएँ',
  setupSubtitle: 'यह आपके बिल और हिसाब पर छपेगा',
  name: 'दुकान का नाम',
  phone: 'दुकान का फ़ोन',
  address: 'पता',
  currency: 'करेंसी',
  logo: 'लोगो',
  addLogo: 'लोगो लगाएँ',
  changeLogo: 'लोगो बदलें',
  openingCash: 'गल्ले में अभी नकद',
  openingCashHint:
    'नकद का हिसाब इस रकम से शुरू होगा। बैंक और मोबाइल वॉलेट बाद में जोड़ सकते हैं।',
  cashWallet: 'नकद',
  open: 'मेरा खाता खोलें',
  otherNumber: 'दूसरा नंबर इस्तेमाल करें',
  details: 'दुकान की जानकारी',
};
