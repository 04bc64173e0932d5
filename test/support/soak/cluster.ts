import { HOUR } from '@tradesman/contract/rules/durations';
import { startDatabaseProxy } from '../database-proxy';
import { THURSDAY_NOON } from '../people';
import { startServerProcess } from '../server-process';
import { startSmtpInbox } from '../smtp-inbox';

export type Cluster = Awaited<ReturnType<typeof startCluster>>;
export type Member = Cluster['members'][number];

/** Two server processes with one clock and one mail server. Each reaches the database through its own proxy. */
export async function startCluster(databaseUrl: string) {
  const smtp = await startSmtpInbox({ hideSTARTTLS: true });
  let now = Date.parse(THURSDAY_NOON);

  async function startMember() {
    const proxy = await startDatabaseProxy(databaseUrl);
    const start = () => startServerProcess(proxy.url, { now, smtpUrl: smtp.url });
    const member = {
      proxy,
      server: await start(),
      async killAndRestart() {
        await member.server.kill();
        member.server = await start();
      },
    };
    return member;
  }

  const members = await Promise.all([startMember(), startMember()]);
  return {
    smtp,
    members,
    now: () => now,
    /** Both servers then run the minute job at once, unless one is being killed. */
    async passAnHour() {
      now += HOUR;
      await Promise.allSettled(members.map(({ server }) => server.travelTo(now)));
    },
    async stop() {
      await Promise.all(members.map(({ server, proxy }) => server.stop().finally(proxy.stop))).finally(
        smtp.stop,
      );
    },
  };
}
