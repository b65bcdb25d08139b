import type {Messages} from '../messages';

export const auth: Messages['auth'] = {
  tagline: 'आपकी दुकान का उधार खाता, रोकड़ और स्टॉक। बिना सिग्नल के भी चलता है।',
  phoneHint: 'हम आपको छह अंकों का कोड भेजेंगे।',
  sendCode: 'कोड भेजें',
  country: 'देश',
  countryPK: 'पाकिस्तान',
  countryIN: 'भारत',
  countryBD: 'बांग्लादेश',
  countryNP: 'नेपाल',
  countryLK: 'श्रीलंका',
  countryOther: 'दूसरे देश का नंबर + और देश के कोड के साथ लिखें।',
  codeTitle: 'कोड लिखें',
  codeSentTo: 'हमने {{phone}} पर भेजा है',
  code: 'छह अंकों का कोड',
  codeShort: 'पूरे छह अंक लिखें',
  signIn: 'साइन इन करें',
  resendIn: 'नया कोड {{seconds}} सेकंड बाद मँगा सकते हैं',
  resend: 'नया कोड भेजें',
};
