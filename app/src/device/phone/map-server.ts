import { decode } from 'html-entities';

export interface CreditPart {
  text: string;
  url?: string;
}

interface Source {
  type: string;
  /** For a source of tiles, a TileJSON file that holds the rest. */
  url?: string;
  tiles?: string[];
  attribution?: string;
}

const TILED = ['vector', 'raster', 'raster-dem'];

// MapLibre also reads schemes of its own, such as pmtiles:.
const isWebAddress = (url: string | undefined): url is string => /^https?:\/\//.test(url ?? '');

/**
 * Gives the credit that a style's sources ask for, once each of their servers has answered. MapLibre Native shows
 * the credit only behind a button, and says nothing of a server that hangs.
 */
export async function askMapServer(styleUrl: string, signal: AbortSignal): Promise<CreditPart[]> {
  const style = await readJson<{ sources: Record<string, Source> }>(styleUrl, signal);
  const credits = await Promise.all(Object.values(style.sources).map((source) => askSource(source, signal)));
  return partsOf([...new Set(credits)].filter(Boolean).join(' | '));
}

async function askSource(source: Source, signal: AbortSignal): Promise<string | undefined> {
  const { type, url } = source;
  const tileJson =
    TILED.includes(type) && isWebAddress(url) ? await readJson<Source>(url, signal) : undefined;
  const { tiles: [tile] = [], attribution } = { ...tileJson, ...source };
  // Any answer will do, since a regional source has no tile of the whole world.
  if (isWebAddress(tile)) await fetch(tile.replace(/\{.*?\}/g, '0'), { method: 'HEAD', signal });
  return attribution;
}

async function readJson<Body>(url: string, signal: AbortSignal): Promise<Body> {
  const response = await fetch(url, { signal });
  if (!response.ok) throw new Error(`The map server answered ${response.status}.`);
  return response.json() as Promise<Body>;
}

/** An attribution is a line of HTML, of which only the words and links matter. */
function partsOf(html: string): CreditPart[] {
  return html
    .split(/(<a\s[^]*?<\/a>)/i)
    .filter(Boolean)
    .map((piece) => {
      const url = decode(/^<a\s[^>]*?href=["']([^"']*)/i.exec(piece)?.[1]);
      return { text: decode(piece.replace(/<[^>]*>/g, '')), url: isWebAddress(url) ? url : undefined };
    });
}
