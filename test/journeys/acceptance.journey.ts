import {pickParty, saveBill, walkInSale, writeBill} from '@dev/driver/bills';
import {addWallet} from '@dev/driver/cashbook';
import {addItem} from '@dev/driver/items';
import {addDealing, addParty, openParty} from '@dev/driver/parties';
import {test} from '@test/support/journey';
import {newNumber} from '@test/support/numbers';

async function addCustomerA(phone) {
  await addParty(phone, {name: 'Asma'});
  await phone.sees(phone.t('ledger.nothingDue'));
  await phone.tap(phone.t('common.back'));
}

for (const language of ['en', 'ur']) {
  async function freshInstall(newPhone) {
    const phone = await newPhone();
    await phone.chooseLanguage(language);
    await phone.signIn(newNumber());
    await phone.setUpShop('Noor General Store');
    return phone;
  }

  async function afterCreditSale(newPhone) {
    const phone = await freshInstall(newPhone);
    await addCustomerA(phone);
    await writeBill(phone, 'sale', {
      party: 'Asma',
      amount: '1,000',
      paid: '400',
    });
    await phone.tap(phone.t('common.back'));
    return phone;
  }

  test(`acceptance 1 (${language}): a fresh install owes and is owed nothing, and has a Cash wallet`, async ({
    newPhone,
  }) => {
    const phone = await freshInstall(newPhone);
    const {t} = phone;
    await phone.sees(
      `${t('ledger.receivable')} Rs 0`,
      `${t('ledger.payable')} Rs 0`,
      `${t('shop.cashWallet')} Rs 0`,
    );
  });

  test(`acceptance 2 (${language}): a sale of 1,000 with 400 paid leaves 600 owed and 400 in Cash`, async ({
    newPhone,
  }) => {
    const phone = await afterCreditSale(newPhone);
    const {t} = phone;
    await phone.sees(`${t('shop.cashWallet')} Rs 400`);
    await openParty(phone, 'Asma');
    await phone.sees(`${t('ledger.nameOwesYou', {name: 'Asma'})} Rs 600`);
  });

  test(`acceptance 3 (${language}): 200 got by UPI leaves 400 owed and 200 in the UPI wallet`, async ({
    newPhone,
  }) => {
    const phone = await afterCreditSale(newPhone);
    const {t} = phone;
    await addWallet(phone, {kind: 'upi', name: 'UPI'});
    await openParty(phone, 'Asma');
    await addDealing(phone, 'got', '200', 'UPI');
    await phone.sees(`${t('ledger.nameOwesYou', {name: 'Asma'})} Rs 400`);
    await phone.tap(t('common.back'), t('tabs.home'));
    await phone.sees('UPI Rs 200');
  });
}

test('acceptance 4: a walk-in sale of 500 with 300 paid is blocked until a party is chosen', async ({
  phone,
}) => {
  await addCustomerA(phone);
  await phone.tap('Home');
  await walkInSale(phone, '500', {paid: '300'});
  await phone.sees(phone.t('bills.partyNeeded_sale'));
  await phone.tap(phone.t('bills.choose_customer'));
  await pickParty(phone, 'Asma');
  await phone.sees(phone.t('bills.search'));
  await saveBill(phone);
  await phone.tap('Back');
  await phone.sees('Receivable Rs 200', 'Cash in today Rs 300');
});

test('acceptance 4: a walk-in sale of 500 paid in full saves with no party', async ({
  phone,
}) => {
  await walkInSale(phone, '500');
  await phone.sees('Walk-in sale Bill A-101 · Cash · Today Rs 500');
});

test('acceptance 5: buying 10 at 70 onto 10 at 50 gives 20 at 60, and selling 5 leaves 15', async ({
  phone,
}) => {
  await addItem(phone, {
    name: 'Soap',
    unit: 'bar',
    price: '100',
    stock: '10',
    cost: '50',
  });
  await writeBill(phone, 'purchase', {
    lines: [{item: 'Soap', qty: '10', price: '70'}],
  });
  await phone.tap('Back', 'Items');
  await phone.sees('20 bar Avg. cost Rs 60');
  await writeBill(phone, 'sale', {lines: [{item: 'Soap', qty: '5'}]});
  await phone.tap('Back', 'Items');
  await phone.sees('15 bar');
});

test('acceptance 12: a sale unpaid for 45 days is in the 31–60 bucket, and past due', async ({
  phone,
}) => {
  await phone.setDay('2026-12-31');
  await addCustomerA(phone);
  await writeBill(phone, 'sale', {
    party: 'Asma',
    amount: '1000',
    date: '2026-11-16',
  });
  await phone.tap('Back');
  await phone.sees('1 customer is past due');
  await openParty(phone, 'Asma');
  await phone.sees('0–30 days – 31–60 1,000 61–90 –');
});
