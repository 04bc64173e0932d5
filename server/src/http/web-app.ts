import { readdirSync } from 'node:fs';
import { extname, normalize } from 'node:path';
import helmet from '@fastify/helmet';
import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { notFound } from './api-error';

// The export puts a hash of the content in the name of every script and asset.
const HASHED_NAME = /[.-][\da-f]{32}[.@]/;

/** Serves the app's web export under `/app/`. Its pages may load nothing from elsewhere but the map. */
export function serveWebApp(http: FastifyInstance, directory: string, mapOrigins: string[] = []): void {
  const files = new Set(readdirSync(directory, { recursive: true, encoding: 'utf8' }));

  http.register(async (scope) => {
    await scope.register(helmet, {
      contentSecurityPolicy: { useDefaults: false, directives: pagePolicy(mapOrigins) },
      // Map providers tie a key to the referring site.
      referrerPolicy: { policy: 'strict-origin' },
      // Every reply has it already, wherever there is TLS.
      strictTransportSecurity: false,
      xFrameOptions: { action: 'deny' },
    });
    await scope.register(fastifyStatic, {
      root: directory,
      serve: false,
      preCompressed: true,
      cacheControl: false,
      acceptRanges: false,
    });

    for (const path of ['/', '/app']) scope.get(path, (_request, reply) => reply.redirect('/app/'));
    scope.get<{ Params: { '*': string } }>('/app/*', ({ params: { '*': path } }, reply) => {
      const isFile = files.has(normalize(path));
      // A script of an earlier release must fail as missing, not be run as a page.
      if (!isFile && extname(path)) throw notFound();
      const file = isFile ? path : 'index.html';
      return reply
        .header('cache-control', HASHED_NAME.test(file) ? 'public, max-age=31536000, immutable' : 'no-cache')
        .header('vary', 'accept-encoding')
        .sendFile(file);
    });
  });
}

function pagePolicy(mapOrigins: string[]): Record<string, string[]> {
  return {
    defaultSrc: ["'none'"],
    scriptSrc: ["'self'"],
    workerSrc: ["'self'"],
    manifestSrc: ["'self'"],
    fontSrc: ["'self'"],
    // react-native-web and Expo's modules write style elements as they run.
    styleSrc: ["'self'", "'unsafe-inline'"],
    imgSrc: ["'self'", 'data:', 'blob:', ...mapOrigins],
    connectSrc: ["'self'", 'data:', 'blob:', ...mapOrigins],
    baseUri: ["'none'"],
    formAction: ["'self'"],
    frameAncestors: ["'none'"],
  };
}
