import { once } from 'node:events';
import { createServer } from 'node:http';
import { convert } from '@cardfold/core/money';
import { SchedulerRegistry } from '@nestjs/schedule';
import { afterAll, beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import { startServer } from '../../../../test/support/index.ts';
import { snapshotOf } from './formats.ts';
import { rateSourceAt } from './rate-source.ts';

const NOW = Date.parse('2025-03-10T18:00:00Z');

// Both are laid out as the banks' files are, with invented figures.
const ECB = `<?xml version="1.0" encoding="UTF-8"?>
<gesmes:Envelope xmlns:gesmes="http://www.gesmes.org/xml/2002-08-01">
  <Cube>
    <Cube time='2025-03-07'>
      <Cube currency='USD' rate='1.2500'/>
      <Cube currency='TRY' rate='40.0000'/>
    </Cube>
  </Cube>
</gesmes:Envelope>`;

const valute = (code, nominal, value) =>
  `<Valute ID="R01000"><CharCode>${code}</CharCode><Nominal>${nominal}</Nominal><Name>\xc8\xec\xff</Name><Value>${value}</Value></Valute>`;
const BANK_OF_RUSSIA = `<?xml version="1.0" encoding="windows-1251"?><ValCurs Date="08.03.2025">${valute('USD', 1, '80,0000')}${valute('JPY', 100, '62,5000')}</ValCurs>`;

const json = (rates, more = {}) => JSON.stringify({ base: 'USD', rates, ...more });

describe('a rates file', () => {
  test('in dollars is kept as it is, with its own time', () => {
    expect(snapshotOf(json({ EUR: 0.9, TRY: 32.1 }, { fetchedAt: '2025-03-10T08:00:00Z' }), NOW)).toEqual({
      base: 'USD',
      rates: { EUR: 0.9, TRY: 32.1 },
      fetchedAt: '2025-03-10T08:00:00.000Z',
    });
  });

  test('in another base is rebased, and what is no currency is left out', () => {
    expect(snapshotOf(json({ usd: '1.25', JPY: 200, BTC: 0.00001 }, { base: 'gbp' }), NOW)).toEqual({
      base: 'USD',
      rates: { GBP: 0.8, JPY: 160 },
      fetchedAt: '2025-03-10T18:00:00.000Z',
    });
  });

  test('from the ECB gains the euro', () => {
    expect(snapshotOf(ECB, NOW)).toEqual({
      base: 'USD',
      rates: { EUR: 0.8, TRY: 32 },
      fetchedAt: '2025-03-07T12:00:00.000Z',
    });
  });

  test('from the Bank of Russia counts roubles per nominal', () => {
    const snapshot = snapshotOf(BANK_OF_RUSSIA, NOW);
    expect(convert(100, 'JPY', 'RUB', snapshot)).toBe(62_50);
    expect(convert(1_00, 'USD', 'RUB', snapshot)).toBe(80_00);
  });

  test('keeps a dollar rate exactly as the bank wrote it', () => {
    expect(snapshotOf(BANK_OF_RUSSIA.replace('80,0000', '63,3901'), NOW).rates.RUB).toBe(63.3901);
  });

  test('that is set for tomorrow is not dated in the future', () => {
    expect(snapshotOf(BANK_OF_RUSSIA.replace('08.03', '11.03'), NOW).fetchedAt).toBe(
      '2025-03-10T18:00:00.000Z',
    );
  });

  test.each([
    ['a zero rate', json({ EUR: 0 }), 'rates.EUR'],
    ['a negative rate', ECB.replace('40.0', '-40.0'), 'rate'],
    ['a rate beyond any currency', json({ EUR: 1e300 }), 'rates.EUR'],
    ['an empty value', BANK_OF_RUSSIA.replace('62,5000', ''), 'Value'],
    ['another bank’s ids', BANK_OF_RUSSIA.replaceAll('R01000', '47'), 'ID'],
    ['no dollar', json({ TRY: 40 }, { base: 'EUR' }), 'no rate for USD'],
    ['no rates', json({}), 'no rates'],
    ['its end missing', ECB.slice(0, -60), 'not JSON'],
  ])('with %s is refused', (_name, text, reason) => {
    expect(() => snapshotOf(text, NOW)).toThrow(reason);
  });
});

describe('GET /rates', () => {
  let answer = (response) => response.end(Buffer.from(BANK_OF_RUSSIA, 'latin1'));
  const bank = createServer((_request, response) => answer(response));
  let server, user, first;

  async function ratesAfterSchedule() {
    await server.app.get(SchedulerRegistry).getCronJob('rates').fireOnTick();
    return user.call('GET', '/rates');
  }

  beforeAll(async () => {
    await once(bank.listen(0, '127.0.0.1'), 'listening');
    server = await startServer({ rateSource: rateSourceAt(`http://127.0.0.1:${bank.address().port}`, 3000) });
    user = await server.signIn();
    first = await user.call('GET', '/rates');
  });
  afterAll(async () => {
    bank.close().closeAllConnections();
    await server.stop();
  });

  test('serves what was read at start', () => {
    expect(first).toEqual({
      base: 'USD',
      rates: { JPY: 128, RUB: 80 },
      fetchedAt: '2025-03-08T12:00:00.000Z',
    });
  });

  test.each([
    ['an HTML error page', (response) => response.end('<html><body>Try later</body></html>')],
    ['an error status', (response) => response.writeHead(502).end(ECB)],
    ['a zero rate', (response) => response.end(json({ EUR: 0 }))],
    ['a huge file', (response) => response.end(ECB + ' '.repeat(2_000_000))],
    ['a timeout', () => {}],
  ])('keeps the old snapshot and its time after %s', async (_name, failure) => {
    answer = failure;
    expect(await ratesAfterSchedule()).toEqual(first);
  });

  test('takes a new file on schedule, for every server on the database', async () => {
    answer = (response) => response.end(`\ufeff${json({ EUR: 0.9 })}`);
    const latest = await ratesAfterSchedule();
    expect(latest.rates).toEqual({ EUR: 0.9 });

    const second = await startServer({
      database: server.database,
      rateSource: rateSourceAt('no-such-file.json'),
    });
    onTestFinished(second.stop);
    expect(await (await second.signIn()).call('GET', '/rates')).toEqual(latest);
  });
});
