import anyAscii from 'any-ascii';

const LONGEST_NAME = 40;

export interface PageOwner {
  displayName: string;
  pageCode: string;
}

/** Their name in plain letters, then the code: `ella-sparks-k7m2qx`. It survives any text message or keyboard. */
export function slugOf({ displayName, pageCode }: PageOwner): string {
  const words = anyAscii(displayName.normalize().replaceAll(/[^\p{L}\p{M}\p{N}'’]/gu, ' '))
    .toLowerCase()
    .replaceAll(/[^a-z\d ]/g, '')
    .trim()
    .replaceAll(/ +/g, ' ');
  const name = words.length > LONGEST_NAME ? words.slice(0, LONGEST_NAME + 1).replace(/ \S*$|.$/, '') : words;
  return `${name} ${pageCode}`.trim().replaceAll(' ', '-');
}

export function pageUrlOf(publicUrl: string, owner: PageOwner): string {
  return `${publicUrl}/p/${slugOf(owner)}`;
}

/** The name is ignored, since it may be an earlier one. So are capitals, and the punctuation that ended a sentence. */
export function pageCodeIn(slug: string): string | undefined {
  return /(?:^|-)([a-z\d]{6})[\W_]*$/.exec(slug.toLowerCase())?.[1];
}
