import { MAX_PHOTO_SIDE } from '@tradesman/contract/rules/photo-size';
import { JPEG_QUALITY, type Photos, type Picked } from '../photos';
import { sendWithProgress } from '../send-with-progress';
import { chooseFiles } from './choose-files';

export const browserPhotos: Photos = {
  // On a phone, the browser's chooser offers the camera by itself.
  sources: ['library'],

  async pick(_source, max) {
    const picked: Picked = { jpegs: [] };
    for (const file of await chooseFiles('image/*', max > 1)) {
      try {
        picked.jpegs.push(await compress(file));
      } catch {
        picked.problem = /\.hei[cf]$/i.test(file.name) ? 'heic' : 'unreadable';
      }
    }
    return picked;
  },

  send: sendWithProgress,

  // Picked photos are only ever in memory, and the server forbids the browser to store private ones.
  forget: async () => {},
};

/** Decoding turns the photo upright, and the canvas keeps none of its metadata. */
async function compress(file: File): Promise<string> {
  const bitmap = await createImageBitmap(file);
  const scale = Math.min(1, MAX_PHOTO_SIDE / Math.max(bitmap.width, bitmap.height));
  const width = Math.max(1, Math.round(bitmap.width * scale));
  const height = Math.max(1, Math.round(bitmap.height * scale));
  const canvas = Object.assign(document.createElement('canvas'), { width, height });
  const drawing = canvas.getContext('2d') as CanvasRenderingContext2D;
  // A JPEG has no transparency, which would otherwise turn black.
  drawing.fillStyle = 'white';
  drawing.fillRect(0, 0, width, height);
  drawing.imageSmoothingQuality = 'high';
  drawing.drawImage(bitmap, 0, 0, width, height);
  bitmap.close();
  return canvas.toDataURL('image/jpeg', JPEG_QUALITY).replace(/^[^,]*,/, '');
}
