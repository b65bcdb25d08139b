import {toCardinal} from 'n2words/en-IN';

import {countTo99, listed, type Vocabulary} from './vocabulary';

const ROWS =
  `zero زیرو ज़ीरो জিরো, one ون वन ওয়ান, two ٹو टू টু, three تھری थ्री থ্রি, four فور फोर ফোর,
  five فائیو फाइव ফাইভ, six سکس सिक्स সিক্স, seven سیون सेवन সেভেন, eight ایٹ एट এইট, nine نائن नाइन নাইন,
  ten ٹین टेन টেন, eleven الیون इलेवन ইলেভেন, twelve ٹویلو ट्वेल्व টুয়েলভ, thirteen تھرٹین थर्टीन থার্টিন,
  fourteen فورٹین फोर्टीन ফোরটিন, fifteen ففٹین फिफ्टीन ফিফটিন, sixteen سکسٹین सिक्सटीन সিক্সটিন,
  seventeen سیونٹین सेवेंटीन সেভেনটিন, eighteen ایٹین एटीन এইটিন, nineteen نائنٹین नाइनटीन নাইনটিন,
  twenty ٹوئنٹی ट्वेंटी টোয়েন্টি, thirty تھرٹی थर्टी থার্টি, forty فورٹی फोर्टी ফোর্টি, fifty ففٹی फिफ्टी ফিফটি,
  sixty سکسٹی सिक्सटी সিক্সটি, seventy سیونٹی सेवेंटी সেভেন্টি, eighty ایٹی एटी এইটি, ninety نائنٹی नाइंटी নাইন্টি`
    .split(',')
    .map(listed);

const SPELLINGS = Object.fromEntries(
  ROWS.map(([english, ...others]) => [english, others]),
);

function inEachScript(value: number): string {
  const words = toCardinal(value).split('-');
  return [0, 1, 2]
    .map(script => words.map(word => SPELLINGS[word][script]).join('_'))
    .join('/');
}

/** English numbers, as a recogniser of Urdu, Hindi or Bengali writes them. */
export const BORROWED: Vocabulary = {
  counting: countTo99(inEachScript),
  numbers: {},
  scales: {
    100: 'ہنڈرڈ ہنڈریڈ हंड्रेड हन्ड्रेड হান্ড্রেড',
    1_000: 'تھاؤزنڈ تھاؤزینڈ थाउजेंड थाउसेंड थाउजंड থাউজেন্ড',
  },
  lookalikes: 'ون वन ওয়ান ٹو टू টু فور फोर एट',
  words: {and: 'اینڈ एंड অ্যান্ড'},
};
