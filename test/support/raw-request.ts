import { connect } from 'node:net';

/** Writes the start of a request and leaves the socket to the caller, as no HTTP client would. */
export function startRequest(
  server: { url: string },
  methodAndPath: string,
  headers: Record<string, string | number>,
  bodySoFar = '',
) {
  const { host, hostname, port } = new URL(server.url);
  const lines = Object.entries({ host, ...headers }).map(([name, value]) => `${name}: ${value}\r\n`);
  const socket = connect(Number(port), hostname).on('error', () => {});
  socket.write(`${methodAndPath} HTTP/1.1\r\n${lines.join('')}\r\n${bodySoFar}`);
  return socket;
}
