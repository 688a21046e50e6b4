import { REFUSAL_STATUS, type RefusalBody, type RefusalCode } from '@afterglow/core/api/refusals';
import type { z } from 'zod';

/** An expected "no". Its message is safe to show to a viewer or an operator. */
export class Refusal extends Error {
  constructor(
    readonly code: RefusalCode,
    message: string,
    readonly details: object = {},
  ) {
    super(message);
  }

  static fromZod(error: z.ZodError): Refusal {
    const problems = error.issues
      .slice(0, 10)
      .map(({ path, message }) => (path.length > 0 ? `${path.join('.')}: ${message}` : message));
    return new Refusal('invalid_request', problems.join('\n'));
  }

  get status(): number {
    return REFUSAL_STATUS[this.code];
  }

  get body(): RefusalBody {
    return { code: this.code, message: this.message, ...this.details };
  }
}

export function parseOrRefuse<Parsed>(schema: z.ZodType<Parsed>, input: unknown): Parsed {
  const result = schema.safeParse(input);
  if (!result.success) throw Refusal.fromZod(result.error);
  return result.data;
}

export function orNotFound<Value>(value: Value | null | undefined, what: string): Value {
  if (value == null) throw new Refusal('not_found', `There is no such ${what}`);
  return value;
}
