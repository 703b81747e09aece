import { promisify } from 'node:util';
import { gzip } from 'node:zlib';
import { z } from 'zod';
import { DAY } from '../../shared/dates.js';
import { command, limit, signedIn } from '../platform/index.js';

export const MAX_EXPORTS_PER_DAY = 10;
// A response is limited to 32 MB, and escaping `text` inside it adds to its size.
const MAX_TEXT_BYTES = 20_000_000;

const compressText = promisify(gzip);

/**
 * Returns the file as `text`, because a result's Dates would reach the phone as milliseconds.
 * A file of over `MAX_TEXT_BYTES` is returned as `gzipBase64` instead.
 */
export const exportPersonalData = command({
  input: z.object({}),
  allow: signedIn,
  async run(_input, ctx) {
    await limit(ctx, {
      key: `exportPersonalData:${ctx.uid}`,
      max: MAX_EXPORTS_PER_DAY,
      per: DAY,
      message: "You've downloaded your data many times today. Try again tomorrow.",
    });
    const areaEntries = await Promise.all(
      Object.entries(ctx.personalData)
        .filter(([, area]) => area.collect)
        .map(async ([areaName, area]) => [areaName, await area.collect(ctx.uid, ctx)]),
    );
    const content = { exportedAt: ctx.now, ...Object.fromEntries(areaEntries) };
    const text = JSON.stringify(content, null, 2);
    if (Buffer.byteLength(text) <= MAX_TEXT_BYTES) return { text };
    return { gzipBase64: (await compressText(text)).toString('base64') };
  },
});
