import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { freePort } from '@tradesman/dev/ports';
import pg from 'pg';

export const hasPgBouncer = !spawnSync('pgbouncer', ['--version']).error;

/** PgBouncer on loopback, in front of one database, with these lines added to its settings. */
export async function startPgBouncer(databaseUrl: string, settings: string[]) {
  const { host, port, user, password, database } = new pg.Client(databaseUrl);
  const target = Object.entries({ host, port, user, password, dbname: database })
    .filter(([, value]) => value)
    .map(([name, value]) => `${name}='${String(value).replaceAll("'", "''")}'`);
  const ownPort = await freePort('127.0.0.1');
  const folder = await mkdtemp(join(tmpdir(), 'pgbouncer-'));
  const file = join(folder, 'pgbouncer.ini');
  const lines = [
    '[databases]',
    `pooled = ${target.join(' ')}`,
    '[pgbouncer]',
    'listen_addr = 127.0.0.1',
    `listen_port = ${ownPort}`,
    'unix_socket_dir =',
    'auth_type = any',
    ...settings,
  ];
  await writeFile(file, lines.join('\n'));

  // It refuses to run as root.
  const child = spawn('pgbouncer', process.getuid?.() === 0 ? ['--user=nobody', file] : [file]);
  const exited = once(child, 'close').then(() => rm(folder, { recursive: true }));
  let output = '';
  await new Promise<void>((resolve, reject) => {
    child.stderr.on('data', (text) => (output += text).includes('process up') && resolve());
    void exited.then(() => reject(new Error(output)));
  });

  return {
    url: `postgres://anyone@127.0.0.1:${ownPort}/pooled`,
    stop() {
      child.kill('SIGKILL');
      return exited;
    },
  };
}
