import { z } from 'zod';

/** Every reason the backend gives for saying no, with its HTTP status. */
export const REFUSAL_STATUS = {
  invalid_request: 400,
  not_found: 404,
  too_large: 413,
  too_many_requests: 429,
  internal: 500,
  unavailable: 503,

  // Accounts and context
  sign_in_required: 401,
  session_expired: 401,
  sign_in_ended: 401,
  wrong_credentials: 401,
  wrong_code: 403,
  wrong_pin: 403,
  pin_not_set: 403,
  mail_unavailable: 503,
  household_suspended: 403,
  other_equipment: 403,

  // Playback
  channel_not_allowed: 403,
  grant_refused: 403,
  outside_window: 403,
  no_signal: 503,

  // Recordings
  recording_conflict: 409,
  recording_finished: 422,
  program_ended: 422,
  not_a_series: 422,
  decoder_revoked: 422,
  schedule_full: 422,

  // Reminders
  switch_conflict: 409,
  tuners_busy: 409,
  decoder_unreachable: 409,

  // Film and Series
  not_entitled: 403,
  not_downloadable: 403,
  already_owned: 409,
  not_for_sale: 409,
  price_changed: 409,
} as const;

export type RefusalCode = keyof typeof REFUSAL_STATUS;

/** Some refusals add fields of their own, such as the programs in a conflict. */
export const RefusalBody = z
  .looseObject({ code: z.string(), message: z.string() })
  .meta({ id: 'Refusal' });
export type RefusalBody = z.infer<typeof RefusalBody>;
