import { MAX_PHOTO_SIDE } from '@tradesman/contract/rules/photo-size';
import type { Translated } from '@tradesman/contract/text/language';
import pLimit from 'p-limit';
import sharp, { type Metadata } from 'sharp';
import { ApiError, invalidField } from '../../http/api-error';

const JPEG_START = Buffer.from([0xff, 0xd8, 0xff]);
const THUMBNAIL_SIDE = 320;

// Most photographs fit at full size. One full of grain or fine detail is made coarser and smaller until it does.
const MAX_STORED_BYTES = 500 * 1024;
const SQUEEZE = { quality: 65, firstSide: 1600, step: 0.65 };

// A baseline JPEG is shrunk as it is read. A progressive one is held whole, in twice the room or more at full colour.
const MAX_MEGAPIXELS = { baseline: 64, progressive: 25, progressiveInFullColour: 13 };
// Optimising would hold the whole picture in memory, to save a few bytes in a hundred.
const JPEG_AS_IT_COMES = { optimiseCoding: false };

// Two at a time bounds the memory, and leaves half of Node's worker threads for passwords and files.
const twoAtATime = pLimit(2);
const oneAtATime = pLimit(1);
const MAX_WAITING = 64;
// No upload is read twice.
sharp.cache(false);

const NOT_JPEG: Translated = {
  en: 'This file is not a JPEG. If it is a HEIC, PNG or other image, save it as a JPEG first.',
  fr: 'Ce fichier n’est pas un JPEG. S’il s’agit d’une image HEIC, PNG ou autre, enregistrez-la d’abord en JPEG.',
};
const DAMAGED: Translated = {
  en: 'This photo is damaged or cut short, so it cannot be read.',
  fr: 'Cette photo est endommagée ou incomplète : impossible de la lire.',
};
const tooManyPixels = (most: number): Translated => ({
  en: `This photo has over ${most} megapixels. Send a smaller copy.`,
  fr: `Cette photo dépasse ${most} mégapixels. Envoyez une copie plus petite.`,
});

interface Encoded {
  image: Buffer;
  thumbnail: Buffer;
}

/** Keeps nothing of an upload but its pixels, upright and in sRGB. */
export async function reEncode(upload: Buffer): Promise<Encoded> {
  // Checked first, so that none of sharp's other decoders ever sees an upload.
  if (!JPEG_START.equals(upload.subarray(0, JPEG_START.length)))
    throw new ApiError('unsupported_type', { message: NOT_JPEG });
  if (twoAtATime.pendingCount >= MAX_WAITING) throw new ApiError('rate_limited', { retryAfterSeconds: 5 });

  return twoAtATime(async () => {
    const header = await sharp(upload, { failOn: 'error', limitInputPixels: false })
      .metadata()
      .catch(refuseDamaged);
    const most = mostMegapixels(header);
    if (header.width * header.height > most * 1e6)
      throw new ApiError('too_large', { message: tooManyPixels(most) });

    const shrunk = await (header.isProgressive ? oneAtATime(shrink, upload) : shrink(upload));
    const image = await squeeze(shrunk);
    const thumbnail = await sharp(image)
      .resize(THUMBNAIL_SIDE, THUMBNAIL_SIDE, { withoutEnlargement: true })
      .jpeg()
      .toBuffer();
    return { image, thumbnail };
  });
}

function mostMegapixels({ isProgressive, chromaSubsampling }: Metadata): number {
  if (!isProgressive) return MAX_MEGAPIXELS.baseline;
  return chromaSubsampling === '4:2:0' ? MAX_MEGAPIXELS.progressive : MAX_MEGAPIXELS.progressiveInFullColour;
}

function shrink(upload: Buffer): Promise<Buffer> {
  // Some phones write JPEGs that raise harmless warnings, which sharp refuses by default.
  return sharp(upload, { failOn: 'error', autoOrient: true })
    .resize(MAX_PHOTO_SIDE, MAX_PHOTO_SIDE, { fit: 'inside', withoutEnlargement: true })
    .jpeg(JPEG_AS_IT_COMES)
    .toBuffer()
    .catch(refuseDamaged);
}

async function squeeze(photo: Buffer): Promise<Buffer> {
  let squeezed = photo;
  for (
    let side = SQUEEZE.firstSide;
    squeezed.length > MAX_STORED_BYTES;
    side = Math.round(side * SQUEEZE.step)
  ) {
    squeezed = await sharp(photo)
      .resize(side, side, { fit: 'inside', withoutEnlargement: true })
      .jpeg({ ...JPEG_AS_IT_COMES, quality: SQUEEZE.quality })
      .toBuffer();
  }
  return squeezed;
}

function refuseDamaged(): never {
  throw invalidField('body', DAMAGED);
}
