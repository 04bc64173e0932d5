import { id } from '@tradesman/contract/api/fields';

const PATH = '/photos/';

export function photoUrl(photoId: string): string {
  return PATH + photoId;
}

export function photoIdIn(url: string): string | undefined {
  return url.startsWith(PATH) ? id.safeParse(url.slice(PATH.length)).data : undefined;
}
