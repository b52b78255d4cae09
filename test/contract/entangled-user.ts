import { freshEmail } from '../support/index.ts';
import {
  account,
  category,
  contribution,
  deleted,
  entry,
  goal,
  household,
  note,
  purchase,
  reminder,
  save,
  transfer,
} from './helpers.ts';

/** A user who owns a budget, belongs to a partner's, has left a third, and is named by rows in all of them. */
export async function entangledUser(backend) {
  const [home, former] = await Promise.all([household(backend, 'editor'), household(backend)]);
  const { owner: partner, member: leaver, shared } = home;
  await leaver.finishSetup();

  const own = await leaver.call('POST', '/budgets', { name: 'Trip' });
  const [dollars, pets, bicycle] = [account({ currency: 'USD' }), category(), goal()];
  const inPets = { categoryId: pets.row.id };
  const ticket = entry(dollars, '80', inPets);
  const mine = [
    dollars,
    pets,
    bicycle,
    ticket,
    contribution(bicycle, '1'),
    reminder(),
    deleted(note()),
    ...purchase(dollars, [1, 1]),
  ];
  const [food, received] = [entry(shared, '4', inPets), transfer(dollars, shared, '30', { toAmount: '27' })];
  await save(
    leaver,
    ...mine,
    food,
    received,
    deleted(entry(shared, '2', inPets)),
    ...purchase(shared, [3, 3], inPets),
  );
  await leaver.call('PUT', `/budgets/${own.id}/accounts/${dollars.row.id}`);
  const invited = freshEmail();
  await Promise.all([
    ...[partner.email, invited].map((email) =>
      leaver.call('POST', `/budgets/${own.id}/invites`, { email, role: 'editor' }),
    ),
    former.invite(leaver),
  ]);

  const savings = account({ payFromAccountId: dollars.row.id });
  const [sent, memo] = [
    transfer(savings, dollars, '9', { toAmount: '10' }),
    note({ transactionId: ticket.row.id }),
  ];
  await save(
    partner,
    savings,
    sent,
    memo,
    entry(dollars, '1'),
    reminder({ accountId: dollars.row.id, cardId: dollars.row.id, ...inPets }),
  );
  await partner.call('PUT', `/budgets/${own.id}/accounts/${savings.row.id}`);

  await save(leaver, entry(former.shared, '6', inPets));
  await leaver.call('DELETE', `${former.path}/members/${leaver.id}`);

  return {
    leaver,
    partner,
    formerHost: former.owner,
    dollars,
    theirs: { shared, savings, formerHosts: former.shared },
    kept: { food, received, sent, memo },
    privateIds: [leaver.id, leaver.email, invited, own.id, ...mine.map(({ row }) => row.id)],
  };
}
