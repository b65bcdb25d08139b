import {hear} from '@test/support/voice';

const directionOf = (language, sentence) =>
  hear(language, sentence, ['Asif']).direction;

test.each([
  ['ur', 'Asif ko 90 diye'],
  ['ur', 'آصف 90 کا سودا لے گیا'],
  ['ur', 'Asif ke liye 90 udhaar likh liye'],
  ['hi', 'आसिफ ने 90 लिए'],
  ['hi', 'मैंने आसिफ को 90 लौटाए'],
  ['bn', 'আসিফকে ৯০ টাকা দিয়েছি'],
  ['bn', 'asif 90 taka nilo'],
  ['en', 'paid Asif 90'],
  ['en', 'Asif received 90'],
])('in %s, "%s" means that the shop gave', (language, sentence) => {
  expect(directionOf(language, sentence)).toBe('gave');
});

test.each([
  ['ur', 'Asif ne 90 diye'],
  ['ur', 'آصف بھائی سے 90 ادھار لیے'],
  ['ur', 'Asif ne bank se 90 bheje'],
  ['hi', 'आसिफ के 90 जमा कर दिए'],
  ['bn', 'আসিফ ৯০ টাকা শোধ করেছে'],
  ['bn', 'asifer theke 90 taka pelam'],
  ['en', 'Asif has paid 90'],
  ['en', 'I owe Asif 90'],
])('in %s, "%s" means that the shop got', (language, sentence) => {
  expect(directionOf(language, sentence)).toBe('got');
});

test.each(['Asif 90', 'Asif 90 wapas', 'Asif ne 90 nahi diye'])(
  '"%s" leaves the direction to be chosen',
  sentence => {
    expect(directionOf('ur', sentence)).toBeNull();
  },
);
