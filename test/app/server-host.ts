// Lends real servers to the files of flows. It runs outside Jest, whose modules and globals are a phone's.
import Fastify from 'fastify';
import { startSharedServer, type SharedServer } from '../support/shared-server';
import createTemplate from '../support/template-database';

const dropTemplate = await createTemplate();
const servers = new Map<unknown, SharedServer>();
const spares: SharedServer[] = [];
const host = Fastify();

host.post('/borrow', async () => {
  const server = spares.pop() ?? (await startSharedServer({}));
  servers.set(server.url, server);
  return server.url;
});

host.post('/give-back', async ({ body: url }) => {
  const server = servers.get(url)!;
  await server.reset();
  server.checkLog();
  spares.push(server);
  return 'emptied';
});

process.once('disconnect', async () => {
  await Promise.allSettled([host.close(), ...[...servers.values()].map((server) => server.stop())]);
  await dropTemplate();
});
process.send!(await host.listen({ host: '127.0.0.1', port: 0 }));
