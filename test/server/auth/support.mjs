export const lastCode = (world) => world.mail.sent.at(-1).subject.match(/\d{6}/)[0];

export const otherThan = (code, step = 1) => String((Number(code) + step) % 1e6).padStart(6, '0');

export async function requestCode(world, email) {
  await world.anonymous.run('requestSignInCode', { email });
  return lastCode(world);
}

export const verifyCode = (world, email, code) =>
  world.anonymous.run('verifySignInCode', { email, code });

/** Signs in from start to end, and gives the uid inside the custom token. */
export async function signIn(world, email) {
  const { token } = await verifyCode(world, email, await requestCode(world, email));
  return JSON.parse(Buffer.from(token.split('.')[1], 'base64url')).uid;
}
