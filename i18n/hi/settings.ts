import type {Messages} from '../messages';

export const settings: Messages['settings'] = {
  about: 'जमाबाकी के बारे में',
  version: 'वर्ज़न {{version}}',
  disclaimerTitle: 'बैंक या कर्ज़ देने वाला नहीं',
  disclaimer:
    'जमाबाकी हिसाब लिखने और बिल बनाने का ऐप है, बैंक या कर्ज़ देने वाली संस्था नहीं। यह न पैसा रखता है, न भेजता है, न कर्ज़ देता है।',
  privacyTitle: 'आपका हिसाब आपका है',
  privacy: 'यह इस फ़ोन में एन्क्रिप्ट होकर रहता है, और बिना सिग्नल के खुलता है।',
  freeTitle: 'छोटी दुकानों के लिए मुफ़्त',
  free: 'न कोई फ़ीस, न विज्ञापन।',
  signOut: 'साइन आउट',
  signOutTitle: 'साइन आउट करें?',
  signOutBody:
    'आपका हिसाब इस फ़ोन में बंद रहेगा। फिर खोलने के लिए {{phone}} से साइन इन करें। इसके लिए सिग्नल चाहिए।',
  staff: 'स्टाफ़',
  linkDesktop: 'कंप्यूटर से जोड़ें',
  printer: 'प्रिंटर',
};
