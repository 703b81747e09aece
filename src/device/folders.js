import { Directory, File, Paths } from 'expo-file-system';

/** Files that must outlast a restart, such as a photo that waits to be sent. */
export const keptFolder = () => new Directory(Paths.document, 'kept');

/** Files handed to other apps, which may read them after the share sheet has closed. */
export const sharedFolder = () => new Directory(Paths.cache, 'shared');

export function writeFile(folder, name, { text, base64 }) {
  folder.create({ idempotent: true, intermediates: true });
  const file = new File(folder, name);
  file.write(base64 ?? text, { encoding: base64 === undefined ? 'utf8' : 'base64' });
  return file;
}

export function removeIfPresent(entry) {
  if (entry.exists) entry.delete();
}
