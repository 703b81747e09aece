import { toNestErrors } from '@hookform/resolvers';
import { plainMessage } from './errorMessages';

/**
 * A react-hook-form resolver that reports each field's first zod issue. Metro resolves
 * `@hookform/resolvers/zod` to CommonJS, which would bundle react-hook-form a second time.
 */
export function createSchemaResolver(schema) {
  return async function resolveValues(values, _context, options) {
    const result = await schema.safeParseAsync(values, { error: plainMessage });
    if (result.success) return { values: result.data, errors: {} };

    const errorsByPath = {};
    for (const { path, code, message } of result.error.issues) {
      errorsByPath[path.join('.')] ??= { type: code, message };
    }
    return { values: {}, errors: toNestErrors(errorsByPath, options) };
  };
}
