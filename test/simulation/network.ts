import { BackendError } from '../../apps/mobile/src/services/backend.ts';
import { httpBackend } from '../../apps/mobile/src/services/real/http-backend.ts';

const FATES = [
  [85, null],
  [5, 'lost requests'],
  [5, 'lost answers'],
  [5, 'repeated requests'],
];

/** The app's own HTTP backend on a bad network. Each request goes to either server, and past the journal. */
export function flakyBackend(device) {
  const { dice, cluster, journal } = device;

  async function carry(request) {
    const deliver = (server = dice.pick(cluster.servers)) =>
      request(httpBackend(server.url)).catch((error) => {
        if (!error.code || error.code === 'serverFault')
          journal.faults.push(error.stack + server.output().slice(-2000));
        throw error;
      });
    if (device.network === 'good') return deliver();
    if (device.network === 'offline') throw new BackendError('offline');

    const fate = dice.weighted(FATES);
    if (!fate) return deliver();
    journal.count(fate);
    if (fate === 'repeated requests') {
      const copies = [deliver(), deliver()];
      await Promise.allSettled(copies);
      return dice.pick(copies);
    }
    if (fate === 'lost answers') await Promise.allSettled([deliver()]);
    throw new BackendError('offline');
  }

  return {
    requestCode: (request) => carry((backend) => backend.requestCode(request)),
    verify: (request) => carry((backend) => journal.signIn(device, backend.verify(request))),
    withToken(token) {
      const send = (call) => carry((backend) => call(backend.withToken(token)));
      const plain = Object.keys(httpBackend('').withToken(token)).map((name) => [
        name,
        (...values) => send((backend) => backend[name](...values)),
      ]);
      return {
        ...Object.fromEntries(plain),
        push: (groups) => send((backend) => journal.push(groups, backend.push(groups))),
        pull: (since) => send((backend) => journal.pull(token, backend.pull(since))),
      };
    },
  };
}
