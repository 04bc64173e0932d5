// Starts a real server for each file that asks. It runs outside Jest, whose modules and globals are a phone's.
import Fastify from 'fastify';
import createTemplate from '../support/template-database';
import { startTestServer, type TestServer } from '../support/test-server';

const dropTemplate = await createTemplate();
const servers = new Map<unknown, TestServer>();
const host = Fastify();

host.post('/start', async () => {
  const server = await startTestServer();
  servers.set(server.url, server);
  return server.url;
});

host.post('/stop', async ({ body: url }) => {
  const server = servers.get(url)!;
  servers.delete(url);
  await server.stop();
  return 'stopped';
});

process.once('disconnect', async () => {
  await Promise.allSettled([host.close(), ...[...servers.values()].map((server) => server.stop())]);
  await dropTemplate();
});
process.send!(await host.listen({ host: '127.0.0.1', port: 0 }));
