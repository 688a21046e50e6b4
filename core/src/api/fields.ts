import { z } from 'zod';

export const Id = z.string().regex(/^[\w-]{1,80}$/, 'Not an id');

export const ById = z.object({ id: Id });

export const Instant = z.iso
  .datetime({ offset: true })
  .refine((value) => value >= '1971' && value < '9000', 'Year out of range');

/** Text that a person typed. PostgreSQL cannot store NUL, so it is refused at the door. */
export const typedText = (maxLength: number) =>
  z
    .string()
    .max(maxLength)
    .refine((value) => !value.includes('\0'), 'Must not contain a NUL character');

export const MIN_SEARCH_LENGTH = 2;
export const MAX_SEARCH_LENGTH = 100;

export const SearchTerm = typedText(MAX_SEARCH_LENGTH).trim().min(MIN_SEARCH_LENGTH);
