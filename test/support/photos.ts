import sharp from 'sharp';
import type { Person } from './people';

/** Blue, with a red top left corner that shows which way up it is. */
export function picture(width = 400, height = 300) {
  const plain = (side: { width: number; height: number }, background: string) => ({
    create: { ...side, channels: 3 as const, background },
  });
  return sharp(plain({ width, height }, 'blue')).composite([
    { input: plain({ width: 100, height: 100 }, 'red'), gravity: 'northwest' },
  ]);
}

export async function uploadPhoto(person: Person) {
  return (await person.post('/photos', await picture().jpeg().toBuffer())).url;
}

export const photoIdOf = (url: string) => url.split('/').pop()!;

/** The status with which each reader is answered when they ask for the photo. */
export function statusesOf(url: string, ...readers: Pick<Person, 'send'>[]) {
  return Promise.all(readers.map(async (reader) => (await reader.send('GET', url)).status));
}
