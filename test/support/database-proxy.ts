import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';

/** A stretch of network on loopback between a server and its database, which can be made to fail. */
export async function startDatabaseProxy(databaseUrl: string) {
  const url = new URL(databaseUrl);
  const host = url.searchParams.get('host') ?? url.hostname;
  const port = Number(url.port || 5432);
  const postgres = host.startsWith('/')
    ? { path: `${host}/.s.PGSQL.${port}` }
    : { host, port, noDelay: true };

  const sockets = new Set<Socket>();
  const deaf = new WeakSet<Socket>();
  let state: 'open' | 'cut' | 'stalled' = 'open';

  function forward(from: Socket, to: Socket) {
    sockets.add(from);
    from.on('data', (bytes) => deaf.has(from) || to.write(bytes));
    from.on('error', () => {});
    from.on('close', () => {
      sockets.delete(from);
      to.end();
    });
    if (state === 'stalled') from.pause();
  }

  const proxy = createServer({ noDelay: true }, (client) => {
    if (state === 'cut') return void client.resetAndDestroy();
    const database = connect(postgres);
    forward(client, database);
    forward(database, client);
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');
  url.host = `127.0.0.1:${(proxy.address() as AddressInfo).port}`;
  url.searchParams.delete('host');

  function cut() {
    state = 'cut';
    for (const socket of sockets) socket.destroy();
  }

  return {
    url: url.href,
    cut,
    /** Holds every byte back until `restore`. */
    stall() {
      state = 'stalled';
      for (const socket of sockets) socket.pause();
    },
    /** Loses all that is ever sent on the connections now open, as a firewall that forgot them would. */
    forget() {
      for (const socket of sockets) deaf.add(socket);
    },
    restore() {
      state = 'open';
      for (const socket of sockets) socket.resume();
    },
    stop: () => {
      cut();
      proxy.close();
    },
  };
}
