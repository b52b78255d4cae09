import { expect, onTestFinished, test } from 'vitest';
import { startStandIn } from './backends.ts';
import { refusal } from './helpers.ts';

test('the stand-in simulates a 401, a 429 and a timeout, and then works again', async () => {
  const standIn = await startStandIn();
  onTestFinished(standIn.stop);
  const me = await standIn.signIn();
  const pullUnder = async (fault) => {
    standIn.simulate(fault);
    return refusal(await me.request('GET', '/sync'));
  };
  expect(await pullUnder('signedOut')).toBe('401 signedOut');
  expect(await pullUnder('tooManyRequests')).toBe('429 tooManyRequests');
  standIn.simulate('timeout');
  const unanswered = fetch(`${standIn.url}/sync`, { signal: AbortSignal.timeout(200) });
  await expect(unanswered).rejects.toMatchObject({ name: 'TimeoutError' });
  expect(await pullUnder(null)).toBe('200');
});
