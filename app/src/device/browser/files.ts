import { MINUTE } from '@tradesman/contract/rules/durations';
import type { Files } from '../files';
import { chooseFiles } from './choose-files';

export const browserFiles: Files = {
  async pick({ extensions, maxBytes }) {
    const [file] = await chooseFiles(extensions.join(), false);
    if (!file) return undefined;
    return { name: file.name, bytes: file.size > maxBytes ? null : new Uint8Array(await file.arrayBuffer()) };
  },
  async offer({ name, mediaType, content }) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([content], { type: mediaType }));
    link.download = name;
    link.click();
    // Safari reads the file only after the user has agreed to the download.
    setTimeout(() => URL.revokeObjectURL(link.href), MINUTE);
  },
  // A download leaves no copy with the app.
  async forget() {},
};
