import { readFileSync } from 'node:fs';

const readBase64 = (name) => readFileSync(new URL(`images/${name}.jpg`, import.meta.url), 'base64');

/** Returns the `full` and `thumbnail` inputs of the `uploadImage` command. */
export const readImageFiles = (name) => ({
  full: readBase64(name),
  thumbnail: readBase64(`${name}-thumbnail`),
});
