import { z } from 'zod';
import { Id, typedText } from '../api/fields';
import { defineRoute } from '../api/route';

export const MAX_USERNAME_LENGTH = 254;
export const MIN_PASSWORD_LENGTH = 10;
export const MAX_PASSWORD_LENGTH = 200;
export const PIN_LENGTH = 4;
export const CODE_LENGTH = 8;
export const CODE_LIFETIME_MIN = 15;

const digits = (length: number) =>
  z
    .string()
    .overwrite((typed) => typed.replace(/\s/g, ''))
    .regex(new RegExp(`^\\d{${length}}$`), `Must be ${length} digits`);

export const Username = z
  .string()
  .trim()
  .normalize('NFKC')
  .toLowerCase()
  .max(MAX_USERNAME_LENGTH)
  .regex(/^\P{Cc}+$/u, 'Must be one line of text');
const Pin = digits(PIN_LENGTH);
const Password = typedText(MAX_PASSWORD_LENGTH).normalize();
const MailedCode = digits(CODE_LENGTH);

export const MailLanguage = z.enum(['en', 'nb']);
export type MailLanguage = z.infer<typeof MailLanguage>;

export const Tokens = z
  .object({ token: z.string(), refreshToken: z.string(), userId: Id, householdId: Id })
  .meta({ id: 'Tokens' });
export type Tokens = z.infer<typeof Tokens>;

const Account = z
  .object({
    username: z.string(),
    email: z.string(),
    householdReference: z.string().describe("The operator's name or number for the household"),
    hasPin: z.boolean(),
  })
  .meta({ id: 'Account' });

const WithRefreshToken = z.object({ refreshToken: z.string().max(1000) });

export const signIn = defineRoute({
  method: 'post',
  path: '/auth/login',
  summary: 'Signs in with a username and password',
  access: 'anyone',
  ignoresToken: true,
  body: z.object({ username: Username, password: Password.min(1) }),
  response: Tokens,
  refusals: ['wrong_credentials', 'household_suspended', 'too_many_requests'],
});

export const refreshTokens = defineRoute({
  method: 'post',
  path: '/auth/refresh',
  summary: 'Trades a refresh token for a new pair of tokens',
  access: 'anyone',
  ignoresToken: true,
  body: WithRefreshToken,
  response: Tokens,
  refusals: ['sign_in_ended'],
});

export const signOut = defineRoute({
  method: 'post',
  path: '/auth/logout',
  summary: 'Ends a sign-in, with its tokens and its streams',
  access: 'anyone',
  ignoresToken: true,
  body: WithRefreshToken,
});

export const requestPasswordCode = defineRoute({
  method: 'post',
  path: '/auth/code',
  summary: 'Mails a code for activation or a forgotten password, if the account exists',
  access: 'anyone',
  ignoresToken: true,
  body: z.object({ username: Username, language: MailLanguage.default('en') }),
  refusals: ['too_many_requests', 'mail_unavailable'],
});

export const setPassword = defineRoute({
  method: 'post',
  path: '/auth/password',
  summary: 'Sets the password with a mailed code, signs in, and signs out every other device',
  access: 'anyone',
  ignoresToken: true,
  body: z.object({
    username: Username,
    code: MailedCode,
    password: Password.min(MIN_PASSWORD_LENGTH),
    pin: Pin.optional(),
  }),
  response: Tokens,
  refusals: ['wrong_code', 'household_suspended', 'too_many_requests'],
});

export const getAccount = defineRoute({
  method: 'get',
  path: '/account',
  summary: "The caller's account",
  access: 'account',
  response: Account,
});

export const requestPinCode = defineRoute({
  method: 'post',
  path: '/account/pin/code',
  summary: 'Mails a code for setting or resetting the PIN',
  access: 'account',
  body: z.object({ language: MailLanguage.default('en') }),
  refusals: ['too_many_requests', 'mail_unavailable'],
});

export const setPin = defineRoute({
  method: 'put',
  path: '/account/pin',
  summary: 'Sets the PIN with a mailed code',
  access: 'account',
  body: z.object({ code: MailedCode, pin: Pin }),
  refusals: ['wrong_code', 'too_many_requests'],
});
