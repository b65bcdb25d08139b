import type {Messages} from '../messages';

export const settings: Messages['settings'] = {
  about: 'জমাবাকি সম্পর্কে',
  version: 'সংস্করণ {{version}}',
  disclaimerTitle: 'ব্যাংক বা ঋণদাতা নয়',
  disclaimer:
    'জমাবাকি হিসাব রাখা ও বিল তৈরির অ্যাপ, ব্যাংক বা ঋণদাতা নয়। এটি টাকা রাখে না, পাঠায় না, ঋণও দেয় না।',
  privacyTitle: 'আপনার হিসাব আপনারই',
  privacy: 'এটি এই ফোনে এনক্রিপ্ট করা থাকে, আর নেটওয়ার্ক ছাড়াই খোলে।',
  freeTitle: 'ছোট দোকানের জন্য বিনামূল্যে',
  free: 'কোনো ফি নেই, বিজ্ঞাপনও নেই।',
  signOut: 'সাইন আউট',
  signOutTitle: 'সাইন আউট করবেন?',
  signOutBody:
    'আপনার হিসাব এই ফোনে বন্ধ থাকবে। আবার খুলতে {{phone}} দিয়ে সাইন ইন করুন। তার জন্য নেটওয়ার্ক লাগবে।',
  staff: 'কর্মচারী',
  linkDesktop: 'কম্পিউটারে যুক্ত করুন',
  printer: 'প্রিন্টার',
};
