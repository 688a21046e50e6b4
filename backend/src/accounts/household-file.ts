import { Username } from '@afterglow/core/accounts/contract';
import { EQUIPMENT_GENERATIONS, type Equipment } from '@afterglow/core/context/contract';
import { foldText } from '@afterglow/core/text';
import { z } from 'zod';
import { NetworkList } from '../context/networks';
import { MEGABYTE, readWholeText, type Source } from '../imports/source';
import { readCsv, refuseProblems } from '../platform/csv';

const MAX_SIZE = 200 * MEGABYTE;

// A spreadsheet writes these in place of many different values, which would merge households.
const LOST_VALUE = /^(\d[.,]\d+e[+-]?\d+|#[a-z/0]+[!?]|#?n\/a|nan|null)$/i;

const Reference = z
  .string()
  .normalize('NFKC')
  .max(200)
  .regex(/[\p{L}\p{N}]/u, 'Needs a name or a number')
  .refine(
    (text) => !LOST_VALUE.test(text),
    'The spreadsheet has lost this value. Keep the column as text',
  );

export const Email = z
  .email({ pattern: /^[^\s@",;:<>()]+@[^\s@",;:<>()]+$/, error: 'Is not an email address' })
  .max(254);

export const EquipmentName = z
  .string()
  .transform((name) => foldText(name).replace(' ', '-'))
  .pipe(z.enum(EQUIPMENT_GENERATIONS, `Must be ${EQUIPMENT_GENERATIONS.join(' or ')}`));

const orEmpty = (schema: z.ZodType<string, string>) =>
  z
    .string()
    .transform((cell) => cell || null)
    .pipe(schema.nullable());

const Row = z.object({
  household: Reference,
  networks: NetworkList,
  username: orEmpty(Username),
  email: orEmpty(Email),
  equipment: EquipmentName.optional(),
});

export interface HouseholdEntry {
  reference: string;
  networks: string[];
  /** Left as it is when not given. */
  equipment?: Equipment;
}

export interface AccountEntry {
  reference: string;
  username: string;
  email: string;
}

/** A household has one row for each account, and the networks of all its rows. */
export async function readHouseholdFile(source: Source) {
  const rows = readCsv(await readWholeText(source, MAX_SIZE), Row);
  const households = new Map<string, HouseholdEntry>();
  const accounts = new Map<string, AccountEntry>();
  const problems: string[] = [];

  for (const { row, household: reference, username, email, ...given } of rows) {
    const household = households.get(reference) ?? { reference, networks: [] };
    households.set(reference, household);
    household.networks.push(...given.networks);
    household.equipment ??= given.equipment;
    if (given.equipment && given.equipment !== household.equipment) {
      problems.push(`Row ${row}, equipment: Differs from the household's earlier row`);
    }

    if (username && email) {
      const earlier = accounts.get(username);
      if (earlier && (earlier.reference !== reference || earlier.email !== email)) {
        problems.push(`Row ${row}, username: ${JSON.stringify(username)} is in an earlier row`);
      }
      accounts.set(username, { reference, username, email });
    } else if (username || email) {
      problems.push(`Row ${row}: An account needs both a username and an email`);
    }
  }
  refuseProblems(problems);
  return { households: [...households.values()], accounts: [...accounts.values()] };
}
