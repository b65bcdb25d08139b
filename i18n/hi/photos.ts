import type {Messages} from '../messages';

export const photos: Messages['photos'] = {
  take: 'फ़ोटो खींचें',
  choose: 'गैलरी से चुनें',
  cameraRefused:
    'जमाबाकी को कैमरे की अनुमति नहीं है। गैलरी से फ़ोटो चुनें, या सेटिंग में अनुमति दें।',
  title: 'फ़ोटो',
  photo: 'काग़ज़ की फ़ोटो',
  add: 'फ़ोटो जोड़ें',
  addHint: 'काग़ज़ का बिल या रसीद इस एंट्री के साथ रखें',
  added: 'फ़ोटो जुड़ गई',
  open: 'फ़ोटो {{number}} खोलें',
  retake: 'फिर से लें',
  preparing: 'फ़ोटो तैयार हो रही है',
  zoomHint: 'बड़ा करने के लिए दो बार दबाएँ',
  notHere: 'अभी इस फ़ोन पर नहीं आई',
  notHereBody: 'यह फ़ोन और फ़ोटो लेने वाला फ़ोन इंटरनेट से जुड़ेंगे तो फ़ोटो अपने आप आ जाएगी।',
  share: 'भेजें',
  openEntry: 'एंट्री खोलें',
  missing_one: '{{count}} फ़ोटो अभी इस फ़ोन पर नहीं आई',
  missing_other: '{{count}} फ़ोटो अभी इस फ़ोन पर नहीं आईं',
  shareRest: 'बाकी भेजें',
  noneHere: 'अभी भेजने को कुछ नहीं: फ़ोटो इस फ़ोन पर नहीं आईं।',
  shareFailed: 'भेजा नहीं जा सका। फिर से कोशिश करें।',
  count_one: '{{count}} फ़ोटो',
  count_other: '{{count}} फ़ोटो',
};
