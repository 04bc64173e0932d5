import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';

/** The port if it is free, or else nothing. Port 0 finds any free one. */
export async function freePort(host: string, port = 0): Promise<number | undefined> {
  const probe = createServer().listen(port, host);
  try {
    await once(probe, 'listening');
    return (probe.address() as AddressInfo).port;
  } catch {
    return undefined;
  } finally {
    probe.close();
  }
}
