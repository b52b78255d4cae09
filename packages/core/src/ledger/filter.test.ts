import fc from 'fast-check';
import { expect, test } from 'vitest';
import { anAccount, anEntry } from '../../test/builders.ts';
import { matchesSearch } from '../text/index.ts';
import { findEntries, ledgerOf, rowsIn } from './index.ts';

const text = fc.string({ unit: fc.constantFrom(...'aAiİıIßsÉe Кк😀'), maxLength: 6 });

test('a search finds exactly the notes that hold all its words', () => {
  fc.assert(
    fc.property(fc.array(fc.option(text), { maxLength: 30, size: 'max' }), text, (notes, typed) => {
      const query = [...typed].slice(0, 3).join('');
      const ledger = ledgerOf(
        notes.map((note, at) => anEntry(anAccount(), '1.00', { note, date: `2027-0${1 + (at % 2)}-10` })),
      );
      expect(findEntries(ledger, { query })).toEqual(
        rowsIn(ledger, {}, ({ note }) => matchesSearch(note ?? '', query)),
      );
    }),
    { numRuns: 500 },
  );
});
