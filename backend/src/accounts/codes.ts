import { randomInt } from 'node:crypto';
import { CODE_LENGTH, CODE_LIFETIME_MIN, MailLanguage } from '@afterglow/core/accounts/contract';
import { MINUTE } from '@afterglow/core/time';
import { and, eq, gt, lt } from 'drizzle-orm';
import { z } from 'zod';
import type { Database } from '../platform/database';
import type { Platform } from '../platform/feature';
import { defineJob, enqueue, onJob } from '../platform/jobs';
import { Refusal } from '../platform/refusal';
import { secretDigest } from '../platform/secret';
import { forgiveAttempts, limitAttempt } from './attempts';
import { codeMail } from './code-mail';
import { CODE_PURPOSES, mailedCodes, type CodePurpose } from './tables';
import { userNamed, userWithId, type User } from './users';

/** The code is made by the job itself, so it never lies in the queue. */
const mailCode = defineJob({
  name: 'mail_code',
  payload: z.object({
    userId: z.string().nullable(),
    purpose: z.enum(CODE_PURPOSES),
    language: MailLanguage,
  }),
});

interface Claimant {
  username: string;
  address: string;
}

/** The address is part of it, so a code dies when the account's email is corrected. */
const digestOf = ({ settings }: Platform, user: User | undefined, code: string) =>
  secretDigest(settings.TOKEN_SECRET, `code ${user?.id} ${user?.email} ${code}`).toString(
    'base64url',
  );

function demandMailer({ mailer }: Platform) {
  if (!mailer) throw new Refusal('mail_unavailable', 'No code can be mailed: mail is not set up');
  return mailer;
}

/** Does the same work whether or not the account exists. */
export async function requestCode(
  platform: Platform,
  purpose: CodePurpose,
  { username, address, language }: Claimant & { language: MailLanguage },
) {
  demandMailer(platform);
  await limitAttempt(platform, { address, mail: `${purpose} ${username}` }, async (tx, count) => {
    await count();
    const userId = (await userNamed(tx, username))?.id ?? null;
    await enqueue(tx, mailCode, { userId, purpose, language }, { attempts: 6 });
  });
}

export const codeMailing = (platform: Platform) =>
  onJob(mailCode, async ({ userId, purpose, language }) => {
    const user = userId && (await userWithId(platform.db, userId));
    if (!user) return;
    const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
    const fresh = {
      digest: digestOf(platform, user, code),
      expiresAt: new Date(platform.clock.now() + CODE_LIFETIME_MIN * MINUTE),
    };
    await platform.db
      .insert(mailedCodes)
      .values({ userId: user.id, purpose, ...fresh })
      .onConflictDoUpdate({ target: [mailedCodes.userId, mailedCodes.purpose], set: fresh });
    await demandMailer(platform).send(codeMail(user, purpose, language, code));
  });

/** Uses the code up and makes the change that it allows, both or neither. */
export function redeemCode<Result>(
  platform: Platform,
  purpose: CodePurpose,
  { username, address, code }: Claimant & { code: string },
  change: (tx: Database, user: User) => Promise<Result>,
) {
  const subject = `${purpose} ${username}`;
  return limitAttempt<Result>(platform, { address, code: subject }, async (tx, count) => {
    const user = await userNamed(tx, username);
    const { rowCount } = await tx
      .delete(mailedCodes)
      .where(
        and(
          eq(mailedCodes.userId, user?.id ?? ''),
          eq(mailedCodes.purpose, purpose),
          eq(mailedCodes.digest, digestOf(platform, user, code)),
          gt(mailedCodes.expiresAt, new Date(platform.clock.now())),
        ),
      );
    if (!user || !rowCount) {
      await count();
      return new Refusal('wrong_code', 'The code is wrong or has expired');
    }
    await forgiveAttempts(platform, tx, 'code', subject);
    return change(tx, user);
  });
}

export async function pruneCodes(db: Database, now: number) {
  await db.delete(mailedCodes).where(lt(mailedCodes.expiresAt, new Date(now)));
}
