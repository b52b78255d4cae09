import { expect, test } from 'vitest';
import { ApiClient, freshEmail } from '../support/index.ts';
import { onEachBackend } from './backends.ts';
import { DAY, HOUR, MINUTE, outcomes, refusal } from './helpers.ts';

onEachBackend((backend) => {
  const request = (email, client = backend.anonymous(), language?) =>
    client.request('POST', '/auth/request-code', { email, language });
  const verify = (email, code = backend.inbox.codeFor(email)) =>
    backend.anonymous().request('POST', '/auth/verify', { email, code });
  const wrongCode = (email) => (backend.inbox.codeFor(email) === '000000' ? '000001' : '000000');
  const times = (count, send) =>
    Promise.all(Array.from({ length: count }, async () => refusal(await send())));

  test('a user gets Setup until they have finished it', async () => {
    const email = freshEmail();
    const signIn = async () => (await request(email), (await verify(email)).body);
    expect(await signIn()).toMatchObject({ firstSignIn: true, user: { email } });
    expect(await signIn()).toMatchObject({ firstSignIn: true });
    const user = await backend.signIn(email);
    await user.finishSetup({ mainCurrency: 'TRY' });
    expect(await signIn()).toMatchObject({ firstSignIn: false, user: { id: user.id, mainCurrency: 'TRY' } });
  });

  test('Setup wins over the new user even from a device whose clock is a year behind', async () => {
    const me = await backend.signIn();
    const row = { ...me.user, setupDone: true, updatedAt: new Date(Date.now() - 365 * DAY).toISOString() };
    expect(await outcomes(me, [{ kind: 'user', row }])).toEqual(['applied']);
  });

  test('a known and an unknown address get the same answer', async () => {
    const known = await backend.signIn();
    for (const email of [known.email, freshEmail()]) {
      expect(await request(email)).toMatchObject({ status: 204, body: null });
    }
  });

  test('an address and a code are read as people type them', async () => {
    const { email, id } = await backend.signIn();
    await request(`  ${email.toUpperCase()} `);
    const spaced = backend.inbox.codeFor(email).replace(/.../, '$& ');
    expect((await verify(` ${email.toUpperCase()}`, spaced)).body.user.id).toBe(id);
  });

  test('a new user starts in the language of their e-mail', async () => {
    const email = freshEmail();
    await request(email, undefined, 'ru');
    expect(backend.inbox.messages.at(-1).subject).toMatch(/\p{Script=Cyrillic}/u);
    expect((await verify(email)).body.user.language).toBe('ru');
  });

  test('a code works once, even when it is sent twice at the same moment', async () => {
    const email = freshEmail();
    await request(email);
    expect((await times(2, () => verify(email))).sort()).toEqual(['200', '401 wrongCode']);
  });

  test('a code works only for its address, and for ten minutes', async () => {
    const [early, late] = [freshEmail(), freshEmail()];
    await Promise.all([request(early), request(late)]);
    expect(refusal(await verify(freshEmail(), backend.inbox.codeFor(early)))).toBe('401 wrongCode');
    backend.moveClock(9 * MINUTE);
    expect(refusal(await verify(early))).toBe('200');
    backend.moveClock(MINUTE);
    expect(refusal(await verify(late))).toBe('401 wrongCode');
  });

  test('five wrong codes, however fast, lock out the right one until a new code is requested', async () => {
    const email = freshEmail();
    await request(email);
    const answers = await times(20, () => verify(email, wrongCode(email)));
    expect(answers.sort()).toEqual([
      ...Array(5).fill('401 wrongCode'),
      ...Array(15).fill('429 tooManyTries'),
    ]);
    expect(refusal(await verify(email))).toBe('429 tooManyTries');
    await request(email);
    await times(4, () => verify(email, wrongCode(email)));
    expect(refusal(await verify(email))).toBe('200');
  });

  test('an address gets 5 codes an hour and 20 a day', async () => {
    const email = freshEmail();
    for (let hour = 0; hour < 4; hour++) {
      expect((await times(6, () => request(email))).sort()).toEqual([
        ...Array(5).fill('204'),
        '429 tooManyRequests',
      ]);
      backend.moveClock(HOUR);
    }
    expect(refusal(await request(email))).toBe('429 tooManyRequests');
    expect(backend.inbox.messages.filter(({ to }) => to === email)).toHaveLength(20);
    backend.moveClock(20 * HOUR);
    expect(refusal(await request(email))).toBe('204');
  });

  test('a client gets 60 codes an hour, and other clients are not held up', async () => {
    const client = backend.anonymous();
    const answers = await times(61, () => request(freshEmail(), client));
    expect(answers.filter((answer) => answer !== '204')).toEqual(['429 tooManyRequests']);
    expect(refusal(await request(freshEmail()))).toBe('204');
  });

  test('signing out ends that session and no other', async () => {
    const phone = await backend.signIn();
    const laptop = await backend.signIn(phone.email);
    expect(refusal(await phone.request('POST', '/auth/sign-out'))).toBe('204');
    expect(refusal(await phone.request('GET', '/sync'))).toBe('401 signedOut');
    expect(refusal(await laptop.request('GET', '/sync'))).toBe('200');
  });

  test('a session ends after 90 days unused', async () => {
    const [used, unused] = await Promise.all([backend.signIn(), backend.signIn()]);
    backend.moveClock(89 * DAY);
    await used.pull();
    backend.moveClock(2 * DAY);
    expect(refusal(await used.request('GET', '/sync'))).toBe('200');
    expect(refusal(await unused.request('GET', '/sync'))).toBe('401 signedOut');
  });

  test.each(['Bearer', 'Bearer made-up', 'Basic dXNlcg=='])('"%s" is no token', async (Authorization) => {
    expect(refusal(await new ApiClient(backend.url, { Authorization }).request('GET', '/sync'))).toBe(
      '401 signedOut',
    );
  });
});
