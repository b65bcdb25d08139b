import type {Messages} from '../messages';

export const dealings: Messages['dealings'] = {
  gaveTitle: '{{name}}-কে দিলাম',
  gotTitle: '{{name}}-এর থেকে পেলাম',
  direction: 'দিলাম না পেলাম',
  wholeBalance: 'পুরো {{amount}}',
  means: 'টাকা না মাল',
  goods: 'কী মাল?',
  goodsHint: 'এটি হিসাবে ছাপা হবে',
  reference: 'চেক বা ট্রানজেকশন নম্বর',
  privateNote: 'নিজের নোট',
  discountTooLarge: 'ছাড় বাকির চেয়ে বেশি হতে পারে না',
  changeParty: 'অন্য খাতায় সরান',
  saved: '{{name}}-এর খাতায় {{amount}} লেখা হয়েছে',
};
