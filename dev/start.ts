import { parseArgs } from 'node:util';
import { appAnswers, startMetro } from './metro';
import { freePort } from './ports';
import { SetupProblem } from './setup-problem';

const USUAL_APP_PORT = 8081;
const { env } = process;

async function start(withApp: boolean): Promise<void> {
  const host = env.HOST || '127.0.0.1';
  const wantedPort = Number(env.PORT || 3000);
  const port = await freePort(host, wantedPort);
  if (!port)
    throw new SetupProblem(`Port ${wantedPort} is in use. Stop what uses it, or set PORT to another.`);
  const serverUrl = `http://${host === '0.0.0.0' ? '127.0.0.1' : host.includes(':') ? `[${host}]` : host}:${port}`;

  // Bundling takes longest, so it starts before the server's code is even loaded.
  const appUrl = withApp ? await startApp(serverUrl) : undefined;
  const { prepareServer, printHints } = await import('./prepare-server');
  const [server] = await Promise.all([
    prepareServer(serverUrl, appUrl),
    ...(appUrl ? [appAnswers(appUrl)] : []),
  ]);

  await server.http.listen({ host, port });
  server.startMinuteTimer();
  printHints();
  console.log(`API: ${serverUrl}`);
  if (appUrl) console.log(`App: ${appUrl}`);
}

async function startApp(serverUrl: string): Promise<string> {
  const port =
    (await freePort('localhost', USUAL_APP_PORT)) ?? (await freePort('localhost')) ?? USUAL_APP_PORT;
  const metro = startMetro(port, serverUrl);
  process.once('exit', () => metro.kill());
  metro.once('exit', (code) => process.exit(code));
  return `http://localhost:${port}`;
}

// Exiting by hand runs the handler that stops Metro.
for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.once(signal, () => process.exit(0));

try {
  await start(!parseArgs({ options: { 'no-app': { type: 'boolean' } } }).values['no-app']);
} catch (error) {
  console.error(error instanceof SetupProblem ? error.message : error);
  process.exit(1);
}
