import jsQR from 'jsqr';
import sharp from 'sharp';
import { getDocumentProxy, getMeta, renderPageAsImage } from 'unpdf';
import type { Person } from './people';

// unpdf is held at 1.1, since the PDF.js in 1.4 draws no text on Node 20.

/** Reads it with PDF.js. Each run of white space in `text` is one plain space. */
export async function readPdf(bytes: Uint8Array) {
  const pdf = await getDocumentProxy(new Uint8Array(bytes));
  const pages = [];
  for (let number = 1; number <= pdf.numPages; number++) {
    const page = await pdf.getPage(number);
    const items: any[] = (await page.getTextContent()).items;
    const text = items.map(({ str, hasEOL }) => str + (hasEOL ? ' ' : '')).join('');
    const boxes = items
      .filter(({ str }) => str.trim())
      .map(({ str, transform: [, , , , x, y], width, height }) => ({ str, x, y, width, height }));
    pages.push({ text: text.replaceAll(/\s+/g, ' '), boxes, size: page.view.slice(2).map(Math.round) });
  }
  const { info } = await getMeta(pdf);
  await pdf.destroy();
  return { pages, info, text: pages.map(({ text }) => text).join(' ') };
}

export async function fetchPdf(asker: Pick<Person, 'send'>, path: string, language = 'en') {
  const { status, headers, body } = await asker.send('GET', path, undefined, { 'accept-language': language });
  if (headers.get('content-type') !== 'application/pdf') throw new Error(`GET ${path}: ${status}`);
  return { ...(await readPdf(body)), headers, bytes: body as Buffer };
}

export const invoicePdf = (party: Person, { id }: { id: string }) => fetchPdf(party, `/invoices/${id}/pdf`);

export const quotePdf = (party: Person, { id }: { id: string }, language?: string) =>
  fetchPdf(party, `/quotes/${id}/pdf`, language);

/** Draws the first page, and gives the text of the QR code in that picture. */
export async function scanPdf(bytes: Uint8Array) {
  const canvasImport = () => import('@napi-rs/canvas');
  const picture = await renderPageAsImage(new Uint8Array(bytes), 1, { canvasImport, scale: 2 });
  const { data, info } = await sharp(picture).ensureAlpha().raw().toBuffer({ resolveWithObject: true });
  return jsQR(new Uint8ClampedArray(data), info.width, info.height, { inversionAttempts: 'dontInvert' })
    ?.data;
}
