import { once } from 'node:events';
import { connect, createServer } from 'node:net';

/** A loopback relay in front of the service at `serviceUrl`. Cutting it looks like that service going down. */
export async function cuttableLink(serviceUrl: string, usualPort?: number) {
  const url = new URL(serviceUrl);
  const target = { host: url.hostname, port: Number(url.port || usualPort) };
  const sockets = new Set();
  const relay = createServer((near) => {
    const far = connect(target);
    for (const [from, to] of [
      [near, far],
      [far, near],
    ]) {
      sockets.add(from);
      from
        .setNoDelay()
        .on('error', () => {})
        .on('close', () => to.destroySoon())
        .on('data', (chunk) => link.silent || to.write(chunk));
    }
  });
  const listen = (port: number) => once(relay.listen(port, '127.0.0.1'), 'listening');
  await listen(0);
  url.host = `127.0.0.1:${relay.address().port}`;
  const link = {
    url: url.href,
    /** While true, connections stay open and nothing gets through. */
    silent: false,
    async cut() {
      const closed = new Promise((resolve) => relay.close(resolve));
      for (const socket of sockets) socket.destroy();
      await closed;
    },
    restore: () => listen(Number(url.port)),
  };
  return link;
}
