import type {Messages} from '../messages';

export const search: Messages['search'] = {
  box: 'नाम, बिल नंबर, रकम, चीज़',
  kind: 'एंट्री का प्रकार',
  anyKind: 'हर प्रकार',
  dates: 'तारीख़ें',
  anyDate: 'हर तारीख़',
  showDates: 'ये तारीख़ें दिखाएँ',
  hasPhoto: 'फ़ोटो वाले',
  clearFilters: 'फ़िल्टर हटाएँ',
  emptyTitle: 'अभी खोजने को कुछ नहीं',
  emptyBody: 'जो भी लिखेंगे वह यहाँ नाम, बिल नंबर, रकम, चीज़ या नोट से मिल जाएगा।',
  documents: 'काग़ज़ात',
  whose: 'किसके काग़ज़ात',
  everyone: 'सभी सप्लायर और ग्राहक',
  shareMonth: '{{month}} की फ़ोटो भेजें',
  shareAll_one: '{{count}} फ़ोटो भेजें',
  shareAll_other: 'सभी {{count}} फ़ोटो भेजें',
  noDocumentsTitle: 'अभी कोई काग़ज़ नहीं',
  noDocumentsBody:
    'जिन बिलों और रसीदों की फ़ोटो लेंगे वे यहाँ महीनेवार रहेंगी, अकाउंटेंट के लिए तैयार।',
};
