const LONGEST_STEM = 60;

/** A file name that any system accepts, made from text that people wrote. Keeps the extension. */
export function safeFileName(name) {
  const extension = /\.[a-z0-9]{1,5}(\.gz)?$/i.exec(name)?.[0] ?? '';
  const stem = name
    .slice(0, name.length - extension.length)
    .replace(/[^\p{L}\p{M}\p{N}_'-]+/gu, ' ');
  return ([...stem.trim()].slice(0, LONGEST_STEM).join('').trim() || 'Lapel') + extension;
}
