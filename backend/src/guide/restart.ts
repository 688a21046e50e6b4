import type { Program } from '@afterglow/core/guide/contract';
import { eq } from 'drizzle-orm';
import { orNotFound } from '../platform/refusal';
import type { Storage } from '../platform/storage';
import { inNewEdition } from './edition';
import { findProgram } from './queries';
import { programs } from './tables';

/** Turns restart off for one program, or lets it follow its channel again. Imports keep this. */
export function setProgramRestart({ db }: Storage, id: string, allowed: boolean): Promise<Program> {
  return inNewEdition(db, async (tx) => {
    await tx.update(programs).set({ restartBlocked: !allowed }).where(eq(programs.id, id));
    return orNotFound(await findProgram(tx, id), 'program');
  });
}
