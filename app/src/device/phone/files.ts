import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { overOpenSheets } from '../../ui/layers';
import type { Files } from '../files';

// A copy outlives the share sheet, since on Android the chosen app may read it later.
const copies = (): Directory => new Directory(Paths.cache, 'offered');

export const phoneFiles: Files = {
  async offer({ name, mediaType, text }) {
    const file = new File(copies(), name);
    file.create({ intermediates: true, overwrite: true });
    file.write(text);
    await overOpenSheets(() => shareAsync(file.uri, { mimeType: mediaType }));
  },
  async forget() {
    const folder = copies();
    if (folder.exists) folder.delete();
  },
};
