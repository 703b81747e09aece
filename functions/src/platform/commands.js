import { Refusal, refuse } from '../../shared/refusal.js';

export function command({ input, allow, run }) {
  if (!input || !allow || !run) throw new TypeError('A command needs input, allow and run.');
  return { input, allow, run };
}

// A length limit can cut an emoji in half, and the remaining surrogate is not valid UTF-8.
const repairText = (key, value) => (typeof value === 'string' ? value.toWellFormed() : value);

function parseInput(schema, rawInput) {
  const input = JSON.parse(JSON.stringify(rawInput ?? {}, repairText));
  const { success, data, error } = schema.safeParse(input);
  if (success) return data;
  const [{ message, path }] = error.issues;
  return refuse('invalid', message, { field: path.join('.') });
}

function datesAsMs(key, value) {
  return this[key] instanceof Date ? this[key].getTime() : value;
}

const forWire = (answer) => JSON.parse(JSON.stringify(answer, datesAsMs));

/** Answers `{ result }` or `{ refusal }`. Anything else is thrown, and the phone tries again. */
export async function answerCommand(definition, rawInput, ctx) {
  try {
    if (!definition) refuse('unknownCommand', 'Update Lapel to do this.');
    const input = parseInput(definition.input, rawInput);
    const granted = await definition.allow(input, ctx);
    return forWire({ result: (await definition.run(input, { ...ctx, ...granted })) ?? null });
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    const { reason, message, details } = error;
    return forWire({ refusal: { reason, message, details } });
  }
}
