import { STATUS_CODES, type ServerOptions } from 'node:http';
import type { Socket } from 'node:net';
import { finished } from 'node:stream/promises';
import { ERROR_STATUS } from '@tradesman/contract/api/errors';
import { MINUTE, SECOND } from '@tradesman/contract/rules/durations';
import { ERROR_MESSAGES } from '@tradesman/contract/text/error-messages';
import type { ConnectionError, FastifyInstance, FastifyServerOptions } from 'fastify';
import type { Settings } from '../context';

const CLOSING_GRACE = 10 * SECOND;

/** TLS, proxies, and how long a slow or silent client may hold a connection. */
export function connectionOptions({ tls, trustedProxies }: Settings): FastifyServerOptions {
  const http: ServerOptions = { headersTimeout: 15 * SECOND, connectionsCheckingInterval: 5 * SECOND };
  return {
    ...(tls ? { https: { ...http, ...tls, handshakeTimeout: 15 * SECOND } } : { http }),
    trustProxy: trustedProxies,
    // Enough for a photo over a poor mobile link.
    requestTimeout: 2 * MINUTE,
    // Without a byte either way. An event stream's heartbeat comes sooner.
    connectionTimeout: 30 * SECOND,
    clientErrorHandler: refuseBrokenHttp,
    return503OnClosing: false,
  };
}

function refuseBrokenHttp(error: ConnectionError, socket: Socket): void {
  if (error.code?.startsWith('HPE_') && socket.writable) {
    const code = error.code === 'HPE_HEADER_OVERFLOW' ? 'too_large' : 'invalid';
    const status = ERROR_STATUS[code];
    const body = JSON.stringify({ error: { code, message: ERROR_MESSAGES[code].en } });
    const headers = `Content-Type: application/json\r\nContent-Length: ${Buffer.byteLength(body)}\r\nConnection: close`;
    socket.write(`HTTP/1.1 ${status} ${STATUS_CODES[status]}\r\n${headers}\r\n\r\n${body}`);
  }
  socket.destroy();
}

/**
 * Hanging up on a client that is still sending gives it a broken pipe in place of our refusal.
 * So the rest of a refused body is read and dropped, within the time that any request has.
 */
export function hearOutRefusedBodies(http: FastifyInstance): void {
  http.addHook('onError', async ({ raw }, reply) => {
    reply.removeHeader('connection');
    if (raw.complete || reply.raw.shouldKeepAlive) return;
    // This client asked us to hang up after answering.
    await finished(raw.resume(), { signal: AbortSignal.timeout(SECOND) }).catch(() => {});
  });
}

/** Closing waits for open requests, but neither for their kept-alive connections nor for ever. */
export function closePromptly(http: FastifyInstance): void {
  const { server } = http;
  const sockets = new Set<Socket>();
  for (const event of ['connection', 'secureConnection'])
    server.on(event, (socket: Socket) => sockets.add(socket.once('close', () => sockets.delete(socket))));

  function closeIdle(): void {
    server.closeIdleConnections();
    // Browsers connect ahead of need, and Node counts such a connection as busy.
    for (const socket of sockets) if (socket.bytesRead === 0) socket.destroy();
  }

  http.addHook('preClose', async () => {
    const sweep = setInterval(closeIdle, 50).unref();
    const deadline = setTimeout(() => server.closeAllConnections(), CLOSING_GRACE).unref();
    server.once('close', () => {
      clearInterval(sweep);
      clearTimeout(deadline);
    });
  });
}
