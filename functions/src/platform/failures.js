/** A call that came without a user. The phone retries it, since its token may just be stale. */
export class Unauthenticated extends Error {
  name = 'Unauthenticated';
  code = 'unauthenticated';
  message = 'Sign in to continue.';
}

/** A failure that trying again won't mend, such as mail to an address that doesn't exist. */
export class PermanentFailure extends Error {
  name = 'PermanentFailure';
  permanent = true;
}

/** Runs every `{ name, run }` in turn, whatever became of the others, and then reports failures. */
export async function runEach(tasks) {
  const failures = [];
  for (const { name, run } of tasks) {
    try {
      await run();
    } catch (cause) {
      failures.push(new Error(`${name} failed: ${cause.message}`, { cause }));
    }
  }
  if (failures.length > 0) {
    throw new AggregateError(failures, failures.map(({ message }) => message).join('\n'));
  }
}
