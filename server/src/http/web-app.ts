import { hash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { basename, extname, join, normalize, sep } from 'node:path';
import fastifyStatic from '@fastify/static';
import type { Language, Translated } from '@tradesman/contract/text/language';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { notFound } from './api-error';
import { sendPageError } from './send-error';

declare module 'fastify' {
  interface FastifyInstance {
    webAppFiles?: ReadonlySet<string>;
  }
}

// The export puts a hash of the content in the name of every script and asset.
const HASHED_NAME = /[.-][\da-f]{32}[.@]/;

const SENTENCES: Translated = { en: 'english', fr: 'french' };

/** The paths of the scripts that show any screen of the app. There are none where Expo's bundler serves it. */
export function appFilesToPrefetch({ server }: FastifyRequest, language: Language): string[] {
  const scripts = [...(server.webAppFiles ?? [])].filter((file) => extname(file) === '.js');
  return ['__expo-metro-runtime', '__common', 'index', 'later-screens', SENTENCES[language]]
    .flatMap((name) => scripts.filter((file) => basename(file).startsWith(`${name}-`)))
    .map((file) => `/app/${file.replaceAll(sep, '/')}`);
}

export function requireWebApp(directory: string): void {
  if (!existsSync(join(directory, 'index.html'))) {
    throw new Error(`The web app is not built: ${directory} has no index.html. Run "npm run build" first.`);
  }
}

/** Serves the app's web export under `/app/`. Its pages may load nothing from elsewhere but the map. */
export function serveWebApp(http: FastifyInstance, directory: string, mapOrigins: string[] = []): void {
  const files = new Set(readdirSync(directory, { recursive: true, encoding: 'utf8' }));
  http.decorate('webAppFiles', files);
  const headers = {
    'content-security-policy': pagePolicy(readFileSync(join(directory, 'index.html'), 'utf8'), mapOrigins),
    'cross-origin-opener-policy': 'same-origin',
    // Map providers tie a key to the referring site.
    'referrer-policy': 'strict-origin',
    vary: 'accept-encoding',
  };

  http.register(async (scope) => {
    await scope.register(fastifyStatic, {
      root: directory,
      serve: false,
      preCompressed: true,
      cacheControl: false,
      acceptRanges: false,
    });

    scope.setErrorHandler(sendPageError);
    for (const path of ['/', '/app']) scope.get(path, (_request, reply) => reply.redirect('/app/'));
    scope.get<{ Params: { '*': string } }>('/app/*', ({ params: { '*': path } }, reply) => {
      const isFile = files.has(normalize(path));
      // A script of an earlier release must fail as missing, not be run as a page.
      if (!isFile && extname(path)) throw notFound();
      const file = isFile ? path : 'index.html';
      return reply
        .header('cache-control', HASHED_NAME.test(file) ? 'public, max-age=31536000, immutable' : 'no-cache')
        .headers(headers)
        .sendFile(file);
    });
  });
}

function pagePolicy(page: string, mapOrigins: string[]): string {
  const inlineScripts = [...page.matchAll(/<script>(.*?)<\/script>/gs)].map(
    ([, script = '']) => `'sha256-${hash('sha256', script, 'base64')}'`,
  );
  const content = ["'self'", 'data:', 'blob:', ...mapOrigins].join(' ');
  return [
    "default-src 'none'",
    ["script-src 'self'", ...inlineScripts].join(' '),
    "worker-src 'self'",
    "manifest-src 'self'",
    "font-src 'self'",
    // react-native-web and Expo's modules write style elements as they run.
    "style-src 'self' 'unsafe-inline'",
    `img-src ${content}`,
    `connect-src ${content}`,
    "base-uri 'none'",
    "form-action 'self'",
    "frame-ancestors 'none'",
  ].join('; ');
}
