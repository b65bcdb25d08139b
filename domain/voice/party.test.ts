import {hear} from '@test/support/voice';

test.each([
  ['ur', 'جاوید صاحب کو 90 دیے', 'Javed Tea Stall'],
  ['ur', 'عبداللہ نے 90 دیے', 'Abdullah'],
  ['ur', 'salim bhai 90 udhaar', 'سلیم'],
  ['hi', 'रामलाल जी से 90 मिले', 'Ram Lal'],
  ['bn', 'বিজয়দাকে ৯০ টাকা দিলাম', 'Vijay'],
  ['bn', 'jahirer baki 90', 'Md. Zahir'],
  ['en', "90 on Pooja's credit", 'पूजा'],
  ['hi', 'diya ko 90 diya', 'Diya'],
  ['hi', 'das ne das rupaye diye', 'Das'],
])('in %s, "%s" is about %s', (language, sentence, name) => {
  expect(hear(language, sentence, ['Asif', name])).toMatchObject({
    partyId: name,
    candidates: [],
  });
});

test.each([
  ['ur', 'جمیل کو 90 دیے', 'Jamal'],
  ['ur', 'عمر کو 90 دیے', 'Amar'],
  ['ur', 'سلمان کو 90 دیے', 'Suleman'],
  ['hi', 'खालिदा ने 90 दिए', 'Khalid'],
  ['bn', 'মনির ৯০ টাকা দিল', 'Moni'],
  ['ur', 'Asif Mughal ko 90 diye', 'Asif Butt'],
  ['ur', 'Asif Butt ko 90 diye', 'Asif Mughal'],
  ['hi', 'Diya Verma ko 90 diye', 'Anil Verma'],
  ['hi', 'Tapan Das ne 90 diye', 'Tapan Roy'],
  ['en', 'Noor Traders paid 90', 'Ravi Traders'],
  ['hi', 'Tariq ko 90 udhaar diya', 'Diya'],
  ['hi', 'das kilo aata 400 ka diya', 'Das'],
])('in %s, "%s" is not about %s', (language, sentence, name) => {
  expect(hear(language, sentence, [name])).toMatchObject({
    partyId: null,
    candidates: [],
  });
});

test('a name that two parties share offers both', () => {
  expect(hear('ur', 'آصف 90 دیے', ['Asif Butt', 'Asif Mughal'])).toMatchObject({
    partyId: null,
    candidates: ['Asif Butt', 'Asif Mughal'],
  });
});

test('a full name tells two parties apart', () => {
  expect(hear('ur', 'آصف مغل 90 دیے', ['Asif', 'Asif Mughal']).partyId).toBe(
    'Asif Mughal',
  );
});

test('a longer name than the saved one is offered, not assumed', () => {
  expect(hear('ur', 'Asif Mughal ko 90 diye', ['Asif'])).toMatchObject({
    partyId: null,
    candidates: ['Asif'],
  });
});
