import type {Messages} from '../messages';

export const dealings: Messages['dealings'] = {
  gaveTitle: 'आपने {{name}} को दिए',
  gotTitle: 'आपको {{name}} से मिले',
  direction: 'दिए या मिले',
  wholeBalance: 'पूरे {{amount}}',
  means: 'पैसे या माल',
  goods: 'कौन सा माल?',
  goodsHint: 'यह हिसाब पर छपेगा',
  reference: 'चेक या ट्रांज़ैक्शन नंबर',
  privateNote: 'अपना नोट',
  discountTooLarge: 'छूट बाकी से ज़्यादा नहीं हो सकती',
  changeParty: 'दूसरे खाते में डालें',
  saved: '{{name}} के खाते में {{amount}} लिख दिए',
};
