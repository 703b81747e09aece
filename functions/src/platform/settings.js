import { z } from 'zod';

const FINGERPRINT = '([\\dA-F]{2}:){31}[\\dA-F]{2}';

const setting = (pattern, example) =>
  z.string('is missing').regex(pattern, `should look like ${example}`);

const environment = z
  .object({
    PUBLIC_URL: setting(/^https:\/\/[\w.-]+(:\d+)?\/?$/, 'https://lapel.example.org, with no path'),
    SMTP_URL: setting(/^smtps?:\/\/\S+$/, 'smtps://user:password@smtp.example.org').refine(
      (url) => URL.canParse(url),
      'needs the symbols in its password percent-encoded',
    ),
    MAIL_FROM: setting(
      /^([^<>\r\n]*<[^\s<>@]+@[\w.-]+>|[^\s<>@]+@[\w.-]+)$/,
      'Lapel <hello@example.org>',
    ),
    IOS_APP_ID: setting(/^[A-Z\d]{10}\.[\w.-]+$/, 'ABCDE12345.app.lapel').optional(),
    ANDROID_PACKAGE: setting(/^\w+(\.\w+)+$/, 'app.lapel').optional(),
    ANDROID_FINGERPRINTS: setting(
      new RegExp(`^${FINGERPRINT}(, *${FINGERPRINT})*$`, 'i'),
      'AB:CD:… (32 pairs), with commas between several',
    ).optional(),
  })
  .refine((given) => !given.ANDROID_PACKAGE === !given.ANDROID_FINGERPRINTS, {
    path: ['ANDROID_PACKAGE'],
    error: 'and ANDROID_FINGERPRINTS go together',
  });

/** Throws one error that names every wrong setting, and none of their values. */
export function readSettings(env) {
  const filled = Object.entries(env).map(([name, value]) => [name, value?.trim() || undefined]);
  const { data, error } = environment.safeParse(Object.fromEntries(filled));
  if (error) {
    const problems = error.issues.map(({ path, message }) => `${path[0]} ${message}.`);
    throw new Error(`Lapel's server can't start. ${problems.join(' ')}`);
  }
  return {
    settings: {
      publicUrl: new URL(data.PUBLIC_URL).origin,
      iosAppId: data.IOS_APP_ID,
      androidPackage: data.ANDROID_PACKAGE,
      androidFingerprints: data.ANDROID_FINGERPRINTS?.toUpperCase().split(/, */),
    },
    smtp: { url: data.SMTP_URL, from: data.MAIL_FROM },
  };
}
