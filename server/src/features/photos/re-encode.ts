import { MAX_PHOTO_SIDE } from '@tradesman/contract/api/photos';
import type { Translated } from '@tradesman/contract/text/language';
import pLimit from 'p-limit';
import sharp from 'sharp';
import { ApiError, invalidField } from '../../http/api-error';

const JPEG_START = Buffer.from([0xff, 0xd8, 0xff]);
const THUMBNAIL_SIDE = 320;

// A baseline JPEG is shrunk as it is read, while a progressive one must be held whole.
const MAX_MEGAPIXELS = { baseline: 64, progressive: 25 };

// Two at a time bounds the memory, and leaves half of Node's worker threads for passwords and files.
const inTurn = pLimit(2);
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
  if (inTurn.pendingCount >= MAX_WAITING) throw new ApiError('rate_limited', { retryAfterSeconds: 5 });

  return inTurn(async () => {
    const header = await sharp(upload, { failOn: 'error', limitInputPixels: false })
      .metadata()
      .catch(refuseDamaged);
    const most = MAX_MEGAPIXELS[header.isProgressive ? 'progressive' : 'baseline'];
    if (header.width * header.height > most * 1e6)
      throw new ApiError('too_large', { message: tooManyPixels(most) });

    // Some phones write JPEGs that raise harmless warnings, which sharp refuses by default.
    const image = await sharp(upload, { failOn: 'error', autoOrient: true })
      .resize(MAX_PHOTO_SIDE, MAX_PHOTO_SIDE, { fit: 'inside', withoutEnlargement: true })
      .jpeg()
      .toBuffer()
      .catch(refuseDamaged);
    const thumbnail = await sharp(image)
      .resize(THUMBNAIL_SIDE, THUMBNAIL_SIDE, { withoutEnlargement: true })
      .jpeg()
      .toBuffer();
    return { image, thumbnail };
  });
}

function refuseDamaged(): never {
  throw invalidField('body', DAMAGED);
}
