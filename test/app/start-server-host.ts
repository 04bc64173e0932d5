import { fork } from 'node:child_process';
import { join } from 'node:path';

/** One host serves the whole run, since loading the server's code takes seconds. It ends when Jest does. */
export default async function startServerHost() {
  const host = fork(join(__dirname, 'server-host.ts'), { execArgv: ['--import', 'tsx'] });
  process.env.SERVER_HOST_URL = await new Promise<string>((resolve, reject) => {
    host.once('message', resolve);
    host.once('exit', () => reject(new Error('The servers’ host did not start.')));
  });
  host.unref();
  host.channel!.unref();
}
