import { createFormats, type Formats } from '@tradesman/contract/text/formats';
import type { Language, Translated } from '@tradesman/contract/text/language';
import type { FastifyRequest } from 'fastify';
import { LRUCache } from 'lru-cache';

const USUAL_REGION: Translated = { en: 'GB', fr: 'FR' };

// Formatters are slow to build and large, and a caller can name any region.
const built = new LRUCache<string, Formats>({ max: 50 });

/** The app's formats, for the region that the visitor's browser names with this language. */
export function visitorFormats(request: FastifyRequest, language: Language): Formats {
  const named = new RegExp(`\\b${language}-([a-z]{2})\\b`, 'i').exec(
    request.headers['accept-language'] ?? '',
  );
  return regionalFormats(language, named?.[1]?.toUpperCase());
}

export function regionalFormats(language: Language, region = USUAL_REGION[language]): Formats {
  const tag = `${language}-${region}`;
  let formats = built.get(tag);
  if (!formats) {
    const { hour12 } = new Intl.DateTimeFormat(tag, { hour: 'numeric' }).resolvedOptions();
    formats = createFormats(language, { languageTags: [tag], region, uses24HourClock: !hour12 });
    built.set(tag, formats);
  }
  return formats;
}
