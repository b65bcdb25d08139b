import type {Messages} from '../messages';

export const home: Messages['home'] = {
  cashInToday: 'आज पैसे आए',
  cashOutToday: 'आज पैसे गए',
  pastDue_one: '{{count}} ग्राहक की मियाद निकल गई',
  pastDue_other: '{{count}} ग्राहकों की मियाद निकल गई',
  nonePastDue: 'किसी ग्राहक की मियाद नहीं निकली',
  newSale: 'नई बिक्री',
  recent: 'हाल की एंट्री',
  emptyTitle: 'आपका खाता तैयार है',
  emptyBody: 'बिक्री और लेन-देन लिखते ही यहाँ दिखेंगे।',
  walletHolds: '{{name}} {{amount}}',
  voice: 'बोलकर लिखें',
  scan: 'बिल स्कैन',
  search: 'खोजें',
};
