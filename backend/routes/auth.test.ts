import {newNumber} from '@test/support/numbers';
import {serverOn, STORES} from '@test/support/server';

describe.each(STORES)('on %s', store => {
  const server = serverOn(store);
  let phone;
  const request = () => server.stranger.post('/auth/otp/request', {phone});
  const verify = (code = server.codeFor(phone)) =>
    server.stranger.post('/auth/otp/verify', {phone, code});
  const guessWrong = times =>
    Promise.all(Array.from({length: times}, () => verify('wrong')));

  beforeEach(async () => {
    phone = newNumber();
    await request();
  });

  test('a code works once', async () => {
    expect([(await verify()).status, (await verify()).status]).toEqual([
      200, 401,
    ]);
  });

  test('a code expires after five minutes', async () => {
    server.passMinutes(5);
    expect((await verify()).body.code).toBe('code_expired');
  });

  test('five wrong codes lock the number, even against the right one', async () => {
    await guessWrong(5);
    expect(await verify()).toMatchObject({status: 429, body: {code: 'locked'}});
  });

  test('a new code does not reset the count of wrong ones', async () => {
    await guessWrong(4);
    await request();
    await guessWrong(1);
    expect((await verify()).status).toBe(429);
  });

  test('of twenty guesses at once, only five are looked at', async () => {
    const answers = await guessWrong(20);
    expect(
      answers.filter(answer => answer.body.code === 'wrong_code'),
    ).toHaveLength(5);
  });

  test('the lock lifts after ten minutes', async () => {
    await guessWrong(5);
    server.passMinutes(10);
    await request();
    expect((await verify()).status).toBe(200);
  });

  test('a number is sent ten codes in an hour at most', async () => {
    for (let sent = 1; sent < 10; sent++) await request();
    expect((await request()).body.code).toBe('too_many_requests');
  });

  test('a known number and an unknown one get the same answer', async () => {
    const whileUnknown = await request();
    await verify();
    expect(await request()).toEqual(whileUnknown);
  });

  test('what is no phone number is refused', async () => {
    phone = 'someone@example.com';
    expect(await request()).toMatchObject({
      status: 400,
      body: {code: 'bad_phone'},
    });
  });

  test('malformed JSON is refused', async () => {
    expect(
      await server.stranger.post('/auth/otp/request', '{"phone":'),
    ).toMatchObject({status: 400, body: {code: 'invalid'}});
  });
});
