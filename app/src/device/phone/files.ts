import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { overOpenSheets } from '../../ui/layers';
import type { Files } from '../files';
import { onceForTwoTaps } from './two-taps';

// A copy outlives the share sheet, since on Android the chosen app may read it later.
const copies = (): Directory => new Directory(Paths.cache, 'offered');

export const phoneFiles: Files = {
  pick: onceForTwoTaps(async ({ maxBytes }) => {
    // The picker filters only by media type, and would grey out a file that its source has labelled wrongly.
    const picked = (await overOpenSheets(() => getDocumentAsync())).assets?.[0];
    if (!picked) return undefined;
    const copy = new File(picked.uri);
    try {
      return { name: picked.name, bytes: copy.size > maxBytes ? null : await copy.bytes() };
    } finally {
      copy.delete();
    }
  }),
  async offer({ name, mediaType, content }) {
    const file = new File(copies(), name);
    file.create({ intermediates: true, overwrite: true });
    file.write(content);
    await overOpenSheets(() => shareAsync(file.uri, { mimeType: mediaType }));
  },
  async forget() {
    const folder = copies();
    if (folder.exists) folder.delete();
  },
};
