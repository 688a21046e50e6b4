import { expect, test } from 'vitest';
import { readHouseholdFile } from '../../src/accounts/household-file';

const HEADER = 'household,networks,username,email';
const CLEAN = `${HEADER}
Bjørk 12,203.0.113.7 2001:db8:aa:bb00::/56,åse,ase@example.com
Bjørk 12,,per,per@example.com
007,203.0.113.8,,
`;

const read = (content) => readHouseholdFile(Buffer.from(content));

test.each([
  ['as it is', CLEAN],
  ['with semicolons and a separator hint', `sep=;\n${CLEAN.replaceAll(',', ';')}`],
  ['as UTF-16 with tabs', Buffer.from(`\uFEFF${CLEAN.replaceAll(',', '\t')}`, 'utf16le')],
  ['with a byte order mark and Windows line ends', `\uFEFF${CLEAN.replaceAll('\n', '\r\n')}`],
  ['under a title, with empty rows', `Customers, "May\n\n${CLEAN.replaceAll('\n', '\n,,,\n\n')}`],
  ['with spaces around cells', CLEAN.replaceAll(',', ' , ')],
  ['with every cell quoted', CLEAN.replace(/[^,\n]+/g, '"$&"')],
  [
    'with other headings and a column more',
    CLEAN.replace(HEADER, 'HOUSEHOLD,Networks,User name,E-mail,Note'),
  ],
  ['with a capitalised username', CLEAN.replace('åse', 'ÅSE')],
])('a file reads the same %s', async (_form, content) => {
  expect(await read(content)).toEqual({
    households: [
      { reference: 'Bjørk 12', networks: ['203.0.113.7/32', '2001:db8:aa:bb00::/56'] },
      { reference: '007', networks: ['203.0.113.8/32'] },
    ],
    accounts: [
      { reference: 'Bjørk 12', username: 'åse', email: 'ase@example.com' },
      { reference: 'Bjørk 12', username: 'per', email: 'per@example.com' },
    ],
  });
});

test.each([
  ['no "networks" column', 'household,username,email\n'],
  ['more than one "email" column', `${HEADER},Email\n`],
  ['not UTF-8', Buffer.from(CLEAN, 'latin1')],
  ['Row 4, networks: "fibre" is not an IP address', `Title\n${HEADER}\n\nA,fibre,,`],
  ['Row 2, email: Is not an email address', `${HEADER}\nA,,kim,"a@example.com,b@example.com"`],
  ['Row 2, household: The spreadsheet has lost', `${HEADER}\n1.00231E+11,,,`],
  ['Row 2, household: Needs a name', `${HEADER}\n,,kim,kim@example.com`],
  ['Row 2, equipment: Must be printed-logo or', `${HEADER},equipment\nA,,,,new`],
  ['Row 2: An account needs both', `${HEADER}\nA,,kim`],
  ['Row 2 has more cells than the header', `${HEADER}\nLund, Kim,,kim,kim@example.com`],
  ['Row 3 is too long, or a quote in it is not closed', `${HEADER}\nA,,,\n"B,,,\nC,,,`],
  [
    'Row 3, username: "kim" is in an earlier row',
    `${HEADER}\nA,,kim,a@example.com\nB,,Kim,a@example.com`,
  ],
])('a file is refused with: %s', async (message, content) => {
  await expect(read(content)).rejects.toThrow(message);
});
