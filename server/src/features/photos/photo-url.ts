export function photoUrl(photoId: string): string {
  return `/photos/${photoId}`;
}
