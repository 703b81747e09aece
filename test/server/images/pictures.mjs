import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';

export const bytesOf = (name) => readFileSync(new URL(`${name}.jpg`, import.meta.url));

/** Uploads a small picture as a person, and gives its path. */
export async function upload(person, fields) {
  const { path } = await person.run('uploadImage', {
    id: randomUUID(),
    use: 'profile',
    full: bytesOf('photo').toString('base64'),
    thumbnail: bytesOf('thumbnail').toString('base64'),
    ...fields,
  });
  return path;
}
