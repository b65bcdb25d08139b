import {voidEntry} from '@dev/driver/bills';
import {cashOut} from '@dev/driver/cashbook';
import {test} from '@test/support/journey';
import {newNumber} from '@test/support/numbers';

async function editAmount(phone, amount) {
  await phone.tap('Edit');
  await phone.type('Amount', amount);
  await phone.tap('Save');
  await phone.sees(`now Rs ${amount}`);
}

/** Two of the owner's phones, each on the screen of a cash out of Rs 350. */
async function bothOnTea(newPhone) {
  const number = newNumber();
  const first = await newPhone();
  await first.signIn(number);
  await first.setUpShop('Noor General Store', '5000');
  await cashOut(first, {amount: '350', note: 'Tea'});
  await first.tap('Tea…');
  const second = await newPhone();
  await second.signIn(number);
  await second.tap('Tea…');
  return [first, second];
}

test('a cash out changed on two phones opens both versions from its own screen', async ({
  newPhone,
}) => {
  const [first, second] = await bothOnTea(newPhone);
  await second.set({airplane: true});
  await editAmount(second, '400');
  await editAmount(first, '500');
  await second.set({airplane: false});

  await second.tap('Changed on two phones');
  await second.sees('In the book', 'Rs 500', 'Set aside', 'Rs 400');
});

test('an edit of a cash out that another phone has just voided is refused', async ({
  newPhone,
}) => {
  const [first, second] = await bothOnTea(newPhone);
  await second.tap('Edit');
  await second.type('Amount', '400');
  const voidArrives = second.page.waitForResponse(
    async answer =>
      answer.url().includes('/sync/pull') &&
      (await answer.text()).includes('"void"'),
  );
  await voidEntry(first);
  await voidArrives;
  await second.tap('Save');
  await second.sees(second.t('problems.alreadyVoid'));
});
