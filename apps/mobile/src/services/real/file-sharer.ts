import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { FileSharer } from '../file-sharer';

const outgoing = () => new Directory(Paths.cache, 'exports');

function clear() {
  if (outgoing().exists) outgoing().delete();
}

export const deviceFileSharer = (): FileSharer => ({
  clear,
  create(name, mimeType) {
    // The receiving app may read a file after the sheet has closed, so each stays until the next is made.
    clear();
    const file = new File(outgoing(), name);
    file.create({ intermediates: true });
    return {
      append: (bytes) => file.write(bytes, { append: true }),
      share: () => shareAsync(file.uri, { mimeType, dialogTitle: name }),
    };
  },
});
