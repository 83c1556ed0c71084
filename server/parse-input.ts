import type { z } from 'zod';

import { RefusalError } from './refusal-error';

/** Formats each issue as "field: cause". `rootName` stands for the input as a whole. */
export function formatIssues({ issues }: z.ZodError, rootName: string): string {
  return issues.map(({ path, message }) => `${String(path[0] ?? rootName)}: ${message}`).join('; ');
}

/** Throws `bad_request` naming the invalid fields, or `inputName` if `input` itself is invalid. */
export function parseInput<T>(schema: z.ZodType<T>, input: unknown, inputName = 'body'): T {
  const result = schema.safeParse(input);
  if (!result.success) throw new RefusalError('bad_request', formatIssues(result.error, inputName));
  return result.data;
}
