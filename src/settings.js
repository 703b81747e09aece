import { z } from 'zod';

const required = z
  .string({ error: 'is not set' })
  .trim()
  .min(1, { error: 'is not set', abort: true });

const variables = z.object({
  EXPO_PUBLIC_URL: required
    .regex(/^https:\/\/[^\s/?#@]+\/?$/i, 'must be an https address with no path')
    .transform((url) => url.replace(/\/$/, '').toLowerCase()),
  EXPO_PUBLIC_FUNCTIONS_REGION: required,
  EXPO_PUBLIC_FIREBASE_API_KEY: required,
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: required,
  EXPO_PUBLIC_FIREBASE_APP_ID: required,
});

/** The app's settings from its build's variables. Throws one message naming all that are wrong. */
export function readSettings(environment) {
  const { data, error } = variables.safeParse(environment);
  if (error) {
    const faults = error.issues.map(({ path, message }) => `${path[0]} ${message}`).join('; ');
    throw new Error(
      `Lapel can't start: ${faults}. Copy .env.example to .env, fill it in and rebuild.`,
    );
  }
  return {
    publicUrl: data.EXPO_PUBLIC_URL,
    region: data.EXPO_PUBLIC_FUNCTIONS_REGION,
    firebase: {
      apiKey: data.EXPO_PUBLIC_FIREBASE_API_KEY,
      projectId: data.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
      appId: data.EXPO_PUBLIC_FIREBASE_APP_ID,
    },
  };
}
