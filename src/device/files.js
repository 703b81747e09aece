import { File } from 'expo-file-system';
import { keptFolder, removeIfPresent, sharedFolder, writeFile } from './folders';
import { pickDocument } from './pickDocument';

const keptFile = (name) => new File(keptFolder(), name);

export const files = {
  pick: (options) => pickDocument(options, ({ uri }) => new File(uri).bytes()),
  keep: async (name, base64) => writeFile(keptFolder(), name, { base64 }).uri,
  read: async (name) => keptFile(name).base64(),
  /** Null if there is no such file. Ask each launch: iOS moves an app's folders on update. */
  async uri(name) {
    const file = keptFile(name);
    return file.exists ? file.uri : null;
  },
  remove: async (name) => removeIfPresent(keptFile(name)),
  clear: async () => [keptFolder(), sharedFolder()].forEach(removeIfPresent),
};
