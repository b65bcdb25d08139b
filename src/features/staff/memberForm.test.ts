import {memberFormSchema, typedMember} from './memberForm';

const read = phone =>
  memberFormSchema('PK', ['+923001234567']).safeParse({
    ...typedMember(),
    phone,
  });

test('a number in Urdu digits and no name are enough to invite a clerk', () => {
  expect(read('۰۳۲۱ ۷۶۵۴۳۲۱').data).toMatchObject({
    phone: '+923217654321',
    name: null,
  });
});

test('a number that is in the shop is caught however it is typed', () => {
  expect(read('0300-1234567').error.issues[0].message).toBe(
    'staff.alreadyHere',
  );
});
