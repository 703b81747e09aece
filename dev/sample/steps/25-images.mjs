import { readFileSync } from 'node:fs';
import { orgPath } from '../../../functions/shared/paths/core.js';
import { getSampleImageId, getSampleImagePath, sampleImages } from '../images.mjs';
import { northshore } from '../organizations.mjs';

const readImage = (file) =>
  readFileSync(new URL(`../images/${file}.jpg`, import.meta.url), 'base64');

export default async function addImages({ store, run }) {
  for (const [name, { file, use }] of Object.entries(sampleImages)) {
    await run('nora', 'uploadImage', {
      id: getSampleImageId(name),
      use,
      orgId: northshore.id,
      full: readImage(file),
      thumbnail: readImage(`${file}-thumbnail`),
    });
  }
  await store.update(orgPath(northshore.id), { logoUrl: getSampleImagePath('northshore-logo') });
}
