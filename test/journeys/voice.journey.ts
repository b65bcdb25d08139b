import {saveBill} from '@dev/driver/bills';
import {addItem, openItem} from '@dev/driver/items';
import {addParty, openParty} from '@dev/driver/parties';
import {speak, typeSentence} from '@dev/driver/voice';
import {expect, test} from '@test/support/journey';

async function addCustomers(phone, ...names) {
  for (const name of names) {
    await addParty(phone, {name});
    await phone.sees('Nothing due');
    await phone.tap('Back');
  }
}

async function openVoice(phone) {
  await phone.tap('Home', phone.t('home.voice'));
}

for (const sentence of ['Ali 250 diye', 'علی 250 دیے']) {
  test(`acceptance 6: "${sentence}" in Urdu drafts 250 given to Ali, and is saved as a voice entry`, async ({
    phone,
  }) => {
    await addCustomers(phone, 'Ali');
    await openVoice(phone);
    await phone.tap('اردو', 'Back');

    await speak(phone, sentence);
    await phone.sees('Ali will owe you Rs 250');
    await expect(phone.field('Amount')).toHaveValue('250');
    await expect(phone.control('You gave')).toBeChecked();

    await phone.tap('Confirm');
    await openParty(phone, 'Ali');
    await phone.sees('Ali owes you Rs 250');
    await phone.front.getByRole('button', {name: /250/}).click();
    await phone.sees(phone.t('entry.source_voice'));
  });
}

test('the spoken language is remembered after the app is closed', async ({
  phone,
}) => {
  await openVoice(phone);
  await phone.tap('বাংলা', 'Back');
  await addCustomers(phone, 'Ali');
  await phone.restart();
  await openVoice(phone);
  await expect(phone.control('বাংলা')).toBeChecked();
});

test('someone who cannot hold the button starts and stops it with a press each', async ({
  phone,
}) => {
  await openVoice(phone);
  await phone.control('Hold to talk').press('Enter');
  await phone.sees('Listening Ali ko dhai sau diye');
  await phone.tap('Tap when done');
  await expect(phone.field('Amount')).toHaveValue('250');
});

test('a draft that is not confirmed writes nothing', async ({phone}) => {
  await addCustomers(phone, 'Ali');
  await speak(phone, 'gave Ali 250');
  await phone.tap('Back', 'Discard');
  await openParty(phone, 'Ali');
  await phone.sees('Nothing due');
});

test('a doubtful party and an unsaid direction must both be chosen before saving', async ({
  phone,
}) => {
  await addCustomers(phone, 'Asif Butt', 'Asif Mughal');
  await speak(phone, 'Asif 400');
  await phone.tap('Confirm');
  await phone.sees('Choose whose entry this is');
  await phone.tap('Asif Mughal…', 'Confirm');
  await phone.sees('Choose whether you gave or got');
  await phone.tap('You got');
  await expect(phone.control('Cash')).toBeChecked();
  await phone.tap('Confirm');
  await phone.sees('Rs 400 saved for Asif Mughal', 'Cash Rs 400');
});

test('a payment to a supplier that is spoken twice is warned of', async ({
  phone,
}) => {
  await addParty(phone, {name: 'Ravi Traders', type: 'supplier'});
  await phone.sees('Nothing due');
  await phone.tap('Back');
  await speak(phone, 'paid Ravi 500');
  await phone.tap('Confirm');
  await speak(phone, 'paid Ravi 500');
  await phone.tap('Confirm');
  await phone.sees('Already in your book?');
});

test('a draft with an item becomes a bill that takes it out of stock', async ({
  phone,
}) => {
  await addCustomers(phone, 'Ali');
  await addItem(phone, {
    name: 'Sugar',
    unit: 'kg',
    price: '150',
    stock: '10',
    cost: '120',
  });
  await speak(phone, 'Ali 300 ki cheeni le gaya');
  await phone.sees('Your stock of Sugar will not change.');
  await phone.tap('Make it a bill');
  await saveBill(phone);
  await phone.sees(phone.t('entry.source_voice'));
  await phone.tap('Back');
  await phone.sees('Receivable Rs 300');
  await openItem(phone, 'Sugar');
  await phone.sees('8 kg');
});

test('a phone that cannot listen says why, and takes the sentence typed', async ({
  phone,
}) => {
  await addCustomers(phone, 'Ali');
  await openVoice(phone);
  for (const [obstacle, reason] of [
    ['airplane', 'No signal.'],
    ['speechLanguageMissing', "This phone can't listen in English."],
    ['microphoneRefused', 'The microphone is not allowed.'],
  ]) {
    await phone.set({[obstacle]: true});
    await phone.tap('Hold to talk');
    await phone.sees(reason, 'Type instead');
  }
  await phone.tap('Type instead');
  await typeSentence(phone, 'Ali ko dhai sau diye');
  await phone.sees('Ali will owe you Rs 250');
});
