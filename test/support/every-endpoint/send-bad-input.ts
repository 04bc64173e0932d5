import type { Endpoint } from '@tradesman/contract/api/endpoint';
import { errorReply } from '@tradesman/contract/api/errors';
import fc from 'fast-check';
import { newParties } from '../people';
import { badImage, badJson, badValue, badValueLike } from './bad-values';
import { call, endpoints, inputSchema, nameOf, PARTS, type RawRequest } from './endpoints';
import { setScene, type Scene, type Stage } from './scene';
import { SITUATIONS } from './situations';
import { validRequest } from './valid-request';

// They need the settings of a published app, a mailed code or another server.
const NEVER_ACCEPTED = /^GET \/\.well-known\/|\/auth\/reset\/confirm$|\/calendars\/:id\/read$/;

/**
 * Sends every endpoint its valid request with one thing spoiled, `perEndpoint` times, and notes each wrong answer.
 * It is a fault too if the unspoiled request is refused, since bad input then never got past the first checks.
 */
export async function sendBadInput(server: Stage, seed: number, perEndpoint: number) {
  const statuses: number[] = [];
  const faults: string[] = [];
  let scene = await setScene(server);

  for (const [index, endpoint] of endpoints.entries()) {
    const takesInput = endpoint.upload ?? PARTS.some((part) => endpoint[part]);
    const { valid, callers } = await arrange(server, scene, endpoint);
    const requests = fc.sample(spoiled(endpoint, valid), {
      seed: seed * 1000 + index,
      numRuns: takesInput ? perEndpoint : 2,
      unbiased: true,
    });
    let isReached = NEVER_ACCEPTED.test(nameOf(endpoint));
    for (const [turn, request] of [...requests, valid, valid].entries()) {
      if (request === valid && isReached) break;
      const { status, body } = await call(server, endpoint, request, callers[turn % callers.length]?.token);
      statuses.push(status);
      isReached ||= status < 300;
      if (status >= 500 || (status >= 400 && !errorReply.safeParse(body).success))
        faults.push(`${status} from ${nameOf(endpoint)} ${JSON.stringify(request).slice(0, 600)}`);
    }
    if (!isReached) faults.push(`${nameOf(endpoint)} accepted nothing: give it a line in situations.ts`);
    if (endpoint.method !== 'GET' && !(await scene.isIntact())) scene = await setScene(server);
  }
  return { statuses, faults };
}

async function arrange(server: Stage, scene: Scene, endpoint: Endpoint) {
  const situation = SITUATIONS[nameOf(endpoint)];
  const { caller, ...fields } = (await situation?.(...(await newParties(server)), server)) ?? {};
  return {
    valid: validRequest(endpoint, { ...scene, fields: { ...scene.fields, ...fields } }),
    callers: caller ? [caller] : scene.callersOf(endpoint),
  };
}

function spoiled(endpoint: Endpoint, valid: RawRequest): fc.Arbitrary<RawRequest> {
  const fields = PARTS.filter((part) => !Buffer.isBuffer(valid[part])).flatMap((part) =>
    Object.keys({ ...inputSchema(endpoint, part)?.properties, ...(endpoint[part] && valid[part]) }).flatMap(
      (name) => within([part, name], valid[part][name]),
    ),
  );
  const spoilField = fields.map(({ path, good }) =>
    fc.oneof(badValue, badValueLike(path.at(-1)!, good)).map((bad) => replace(valid, path, bad)),
  );
  const spoilHeader = fc
    .tuple(fc.constantFrom('accept-language', 'content-type', 'x-forwarded-for', 'if-none-match'), badValue)
    .map(([name, bad]) => replace(valid, ['headers', name], bad));
  const spoilBody = (endpoint.upload ? badImage : badJson).map((body) => ({ ...valid, body }));
  return fc.oneof(spoilHeader, ...spoilField.map((arbitrary) => ({ arbitrary, weight: 2 })), {
    arbitrary: spoilBody,
    weight: endpoint.upload ? 10 : +(endpoint.method !== 'GET'),
  });
}

function within(path: string[], good: unknown): { path: string[]; good: unknown }[] {
  const children = typeof good === 'object' ? Object.entries(good ?? {}) : [];
  return [{ path, good }, ...children.flatMap(([name, child]) => within([...path, name], child))];
}

function replace(whole: any, [name, ...deeper]: string[], value: unknown): any {
  if (name === undefined) return value;
  return Object.assign(Array.isArray(whole) ? [...whole] : { ...whole }, {
    [name]: replace(whole?.[name], deeper, value),
  });
}
