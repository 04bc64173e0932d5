import { createLogger } from '@tradesman/server/adapters/logger';
import type { FastifyInstance } from 'fastify';

const ERROR_LEVEL = 50;
const PERSONAL_FIELD =
  /mail|password|name|phone|line|city|postcode|description|text|comment|note|reason|bio|token|^q$/i;
const PERSONAL_SHAPES = [/[\w.+-]+@[\w-]+\.[a-z]/i, /"(Bearer )?[\w-]{43}"/, /\d\.\d{4}/];

/** A logger that keeps what it is told, to be held against the personal data that callers sent. */
export function watchLog() {
  const lines = new Set<string>();
  const sent = new Set<string>();

  function write(line: string) {
    const { time, ms, reqId, ...entry } = JSON.parse(line);
    lines.add(JSON.stringify(entry));
    if (entry.level >= ERROR_LEVEL) process.stdout.write(line);
  }

  function note(fields: unknown) {
    if (typeof fields !== 'object' || Buffer.isBuffer(fields)) return;
    for (const [name, value] of Object.entries(fields ?? {})) {
      // A lone word could just as well be the log's own.
      const isTelling = typeof value === 'string' && value.length >= 8 && /[^a-z]/i.test(value);
      if (isTelling && PERSONAL_FIELD.test(name) && sent.size < 5000)
        sent.add(JSON.stringify(value.slice(0, 40)).slice(1, -1));
    }
  }

  return {
    log: createLogger('info', { write }),
    noteRequestsTo(http: FastifyInstance) {
      http.addHook('preHandler', ({ body, query, params, headers }, _reply, done) => {
        [body, query, params, { token: headers.authorization?.split(' ')[1] }].forEach(note);
        done();
      });
    },
    assertNothingPersonal() {
      const log = [...lines].join('\n');
      const leak =
        PERSONAL_SHAPES.map((shape) => shape.exec(log)?.[0]).find(Boolean) ??
        [...sent].find((value) => log.includes(value));
      if (leak)
        throw new Error(
          `The log holds personal data (${leak}): ${[...lines].find((line) => line.includes(leak))}`,
        );
    },
  };
}
