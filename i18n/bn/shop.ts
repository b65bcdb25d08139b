import type {Messages} from '../messages';

export const shop: Messages['shop'] = {
  setupTitle: 'আপনার দোকান সাজান',
  setupSubtitle: 'এটি আপনার বিল ও হিসাবে ছাপা হবে',
  name: 'দোকানের নাম',
  phone: 'দোকানের ফোন',
  address: 'ঠিকানা',
  currency: 'মুদ্রা',
  logo: 'লোগো',
  addLogo: 'লোগো দিন',
  changeLogo: 'লোগো বদলান',
  openingCash: 'ক্যাশবাক্সে এখন আছে',
  openingCashHint:
    'ক্যাশের হিসাব এই টাকা দিয়ে শুরু হবে। ব্যাংক ও মোবাইল ওয়ালেট পরে যোগ করতে পারবেন।',
  cashWallet: 'ক্যাশ',
  open: 'আমার খাতা খুলুন',
  otherNumber: 'অন্য নম্বর ব্যবহার করুন',
  details: 'দোকানের তথ্য',
};
