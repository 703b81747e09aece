import { safeFileName } from '@lapel/functions/shared/fileName';
import { lapelDev } from '../lapelDev';
import { blobUrl } from './blobUrl';
import { clipboard } from './clipboard';
import { showSystemSheet } from './systemSheet';

export const share = {
  text({ title, message }) {
    lapelDev.shared.push({ title, message });
    const action = { label: 'Copy', onclick: () => clipboard.copy(message) };
    return showSystemSheet({ name: 'Share', title, lines: [message], action });
  },
  file(file) {
    const name = safeFileName(file.name);
    const href = blobUrl(file);
    lapelDev.shared.push({ ...file, name });
    return showSystemSheet({
      name: 'Share',
      title: name,
      imageUrl: file.mimeType.startsWith('image/') && href,
      action: { label: 'Download', href, download: name },
    });
  },
};
