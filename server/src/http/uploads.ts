import type { Upload } from '@tradesman/contract/api/endpoint';
import type { FastifyError, FastifyInstance, FastifyRequest } from 'fastify';
import { ApiError } from './api-error';

const MAX_BYTES_PER_SERVER = 400 * 2 ** 20;
const MAX_BYTES_PER_ACCOUNT = 60 * 2 ** 20;

/** Takes bodies as bytes. Those under way are held in memory, so their declared sizes count against a budget. */
export function acceptUploads(
  scope: FastifyInstance,
  { types, maxBytes }: Upload,
  { orJson }: { orJson: boolean },
): void {
  const underWay = new Set<FastifyRequest>();
  const bytesOf = (requests: FastifyRequest[]): number =>
    requests.reduce(
      (sum, { headers }) => sum + Math.min(Number(headers['content-length'] ?? maxBytes), maxBytes),
      0,
    );

  scope.addHook('preParsing', async (request, reply) => {
    const all = [...underWay, request];
    if (bytesOf(all.filter(({ caller }) => caller?.id === request.caller?.id)) > MAX_BYTES_PER_ACCOUNT)
      throw new ApiError('rate_limited', { retryAfterSeconds: 5 });
    // A client that left during the access check would never be taken off the list.
    if (bytesOf(all) > MAX_BYTES_PER_SERVER || request.socket.destroyed) throw new ApiError('unavailable');
    underWay.add(request);
    reply.raw.once('close', () => underWay.delete(request));
  });
  scope.setErrorHandler<FastifyError>((error) => {
    const megabytes = Number((maxBytes / 2 ** 20).toPrecision(2));
    if (error.statusCode === 413)
      throw new ApiError('too_large', {
        message: { en: `This file is over ${megabytes} MB.`, fr: `Ce fichier dépasse ${megabytes} Mo.` },
      });
    if (error.statusCode === 415)
      throw new ApiError('unsupported_type', {
        message: {
          en: `Send it as ${types.join(' or ')}.`,
          fr: `Envoyez-le au format ${types.join(' ou ')}.`,
        },
      });
    throw error;
  });
  if (!orJson) scope.removeAllContentTypeParsers();
  for (const type of types)
    scope.addContentTypeParser(type === '*/*' ? '*' : type, { parseAs: 'buffer' }, (_request, bytes, done) =>
      done(null, bytes),
    );
}
