import type {Messages} from '../messages';

export const auth: Messages['auth'] = {
  tagline: 'আপনার দোকানের বাকির খাতা, ক্যাশবই আর স্টক। নেটওয়ার্ক ছাড়াও চলে।',
  phoneHint: 'আমরা ছয় অঙ্কের একটি কোড পাঠাব।',
  sendCode: 'কোড পাঠান',
  country: 'দেশ',
  countryPK: 'পাকিস্তান',
  countryIN: 'ভারত',
  countryBD: 'বাংলাদেশ',
  countryNP: 'নেপাল',
  countryLK: 'শ্রীলঙ্কা',
  countryOther: 'অন্য দেশের নম্বর + ও দেশের কোডসহ লিখুন।',
  codeTitle: 'কোডটি লিখুন',
  codeSentTo: 'আমরা {{phone}} নম্বরে পাঠিয়েছি',
  code: 'ছয় অঙ্কের কোড',
  codeShort: 'ছয়টি অঙ্কই লিখুন',
  signIn: 'সাইন ইন করুন',
  resendIn: '{{seconds}} সেকেন্ড পরে নতুন কোড চাইতে পারবেন',
  resend: 'নতুন কোড পাঠান',
};
