import { Buffer } from 'buffer';

export function blobUrl({ text, base64, mimeType }) {
  const content = base64 === undefined ? text : Buffer.from(base64, 'base64');
  return URL.createObjectURL(new Blob([content], { type: mimeType }));
}
