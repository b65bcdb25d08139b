import type {Messages} from '../messages';

export const photos: Messages['photos'] = {
  take: 'ছবি তুলুন',
  choose: 'গ্যালারি থেকে নিন',
  cameraRefused:
    'জমাবাকির ক্যামেরা ব্যবহারের অনুমতি নেই। গ্যালারি থেকে ছবি নিন, বা সেটিংসে অনুমতি দিন।',
  title: 'ছবি',
  photo: 'কাগজের ছবি',
  add: 'ছবি যোগ করুন',
  addHint: 'কাগজের বিল বা রসিদ এই এন্ট্রির সঙ্গে রাখুন',
  added: 'ছবি যোগ হয়েছে',
  open: 'ছবি {{number}} খুলুন',
  retake: 'আবার তুলুন',
  preparing: 'ছবি তৈরি হচ্ছে',
  zoomHint: 'বড় করতে দুবার চাপুন',
  notHere: 'এখনও এই ফোনে আসেনি',
  notHereBody:
    'এই ফোন আর যে ফোনে ছবি তোলা হয়েছে, দুটোই ইন্টারনেট পেলে ছবি নিজেই চলে আসবে।',
  share: 'পাঠান',
  openEntry: 'এন্ট্রি খুলুন',
  missing_one: '{{count}}টি ছবি এখনও এই ফোনে আসেনি',
  missing_other: '{{count}}টি ছবি এখনও এই ফোনে আসেনি',
  shareRest: 'বাকিগুলো পাঠান',
  noneHere: 'এখন পাঠানোর কিছু নেই: ছবিগুলো এই ফোনে আসেনি।',
  shareFailed: 'পাঠানো গেল না। আবার চেষ্টা করুন।',
  count_one: '{{count}}টি ছবি',
  count_other: '{{count}}টি ছবি',
};
