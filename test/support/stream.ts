import { createParser } from 'eventsource-parser';

/** Opens a person's event stream. Wait for what it hears with `expect.poll(() => stream.messages)`. */
export async function openStream(server: { url: string }, { token }: { token: string }) {
  const hangUp = new AbortController();
  const response = await fetch(`${server.url}/notifications/stream`, {
    headers: { authorization: `Bearer ${token}` },
    signal: hangUp.signal,
  });
  if (!response.ok) throw new Error(`GET /notifications/stream: ${response.status}`);

  const stream = { messages: [] as any[], ended: false, close: () => hangUp.abort() };
  const parser = createParser({ onEvent: ({ data }) => stream.messages.push(JSON.parse(data)) });
  void response
    .body!.pipeThrough(new TextDecoderStream())
    .pipeTo(new WritableStream({ write: (text) => parser.feed(text) }))
    .catch(() => {})
    .then(() => (stream.ended = true));
  return stream;
}
