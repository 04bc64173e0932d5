import { mailerFor } from './smtp-inbox';
import { startTestServer } from './test-server';

const { settings, now, smtpUrl } = JSON.parse(process.argv[2]);
const server = await startTestServer({
  settings,
  ...(smtpUrl && { mailer: mailerFor(smtpUrl) }),
});
server.clock.stopAt(new Date(now));

const commands = {
  stopClockAt: (instant: string) => server.clock.stopAt(new Date(instant)),
  travelTo: (instant: string) => server.travelTo(instant),
  mail: () => server.mailbox.items,
  memory() {
    gc!();
    return process.memoryUsage();
  },
  stop: () => server.stop(),
};

process.on('message', async ({ id, command, argument }: any) => {
  try {
    process.send!({ id, result: await commands[command](argument) });
  } catch (error) {
    process.send!({ id, error: String(error) });
  }
});
process.on('disconnect', () => process.exit());
process.send!({ id: 'ready', result: server.url });
