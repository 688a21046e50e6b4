import type { Command } from 'commander';
import {
  assignNetwork,
  editHousehold,
  removeAccount,
  setAccount,
  setSuspended,
  signOutHousehold,
} from '../accounts/edit-households';
import { readHouseholdFile } from '../accounts/household-file';
import { describeHousehold, MAX_FOUND, searchHouseholds } from '../accounts/households';
import { importHouseholds } from '../accounts/import-households';
import { locateAddress } from '../context/network-claims';
import type { Storage } from '../platform/storage';
import { report, withStorage } from './command';
import { wordHousehold, wordImport, wordList, wordLocation } from './household-wording';

const COLUMNS_HELP = `
Columns, in any order:
  household   your own name or customer number for it
  networks    its IP addresses and prefixes, separated by spaces
  username    an account, which its owner activates in the app
  email       where that account's codes are sent
  equipment   optional: printed-logo (the default) or silver-button

Give a household one row for each account. It gets exactly the networks that its rows list.
Households and accounts that the file leaves out are kept.`;

const USERNAME = ['<username>', 'what its owner signs in with'] as const;

function addFileCommands(topic: Command) {
  const withFile = (name: string, description: string) =>
    topic
      .command(name)
      .description(description)
      .argument('<file>', 'a CSV file')
      .addHelpText('after', COLUMNS_HELP);

  withFile('import', 'Add and update households and accounts').action(async (file: string) => {
    report(topic, await withStorage((storage) => importHouseholds(storage, file)), wordImport);
  });

  withFile('check', 'Read a file as import would, with no database').action(
    async (file: string) => {
      report(topic, await readHouseholdFile(file), ({ households, accounts }) => [
        `Households: ${households.length}`,
        `Accounts: ${accounts.length}`,
      ]);
    },
  );
}

function addLookups(topic: Command) {
  topic
    .command('list')
    .description(`Find households, ${MAX_FOUND} at most`)
    .argument('[text]', 'part of a reference, a username or an email', '')
    .action(async (text: string) => {
      report(topic, await withStorage(({ db }) => searchHouseholds(db, text)), wordList);
    });

  topic
    .command('locate')
    .description('Tell which household an IP address is the home of, and why')
    .argument('<address>', "the viewer's public IPv4 or IPv6 address")
    .action(async (address: string) => {
      report(topic, await withStorage(({ db }) => locateAddress(db, address)), wordLocation);
    });
}

export function addCommands(topic: Command) {
  addFileCommands(topic);
  addLookups(topic);

  /** Each of these commands ends by showing the household as it now is. */
  function onHousehold<Rest extends unknown[]>(
    verb: string,
    description: string,
    change?: (storage: Storage, household: string, ...rest: Rest) => Promise<void>,
  ) {
    return topic
      .command(verb)
      .description(description)
      .argument('<household>', 'its reference or id')
      .action(async (name: string, ...rest: unknown[]) => {
        const household = await withStorage(async (storage) => {
          await change?.(storage, name, ...(rest as Rest));
          return describeHousehold(storage, name);
        });
        report(topic, household, wordHousehold);
      });
  }

  onHousehold('show', 'Show its networks, accounts, decoders and recordings');
  onHousehold('edit', 'Change its networks or equipment', editHousehold)
    .option('--networks <list>', 'all its addresses and prefixes, separated by spaces; "" for none')
    .option('--equipment <generation>', 'printed-logo or silver-button');
  onHousehold(
    'assign',
    'Give it a network, taking that from any other household',
    assignNetwork,
  ).argument('<network>', 'an IP address or prefix');
  onHousehold('suspend', 'Stop its viewing, buying and recording orders', (storage, name) =>
    setSuspended(storage, name, true),
  );
  onHousehold('resume', 'End a suspension', (storage, name) => setSuspended(storage, name, false));
  onHousehold(
    'set-account',
    "Add an account, or correct an account's email",
    (storage, name, username: string, email: string) =>
      setAccount(storage, name, { username, email }),
  )
    .argument(...USERNAME)
    .argument('<email>', "where the account's codes are sent");
  onHousehold('remove-account', 'Sign an account out and remove it', removeAccount).argument(
    ...USERNAME,
  );
  onHousehold('sign-out', 'Sign out all its devices', signOutHousehold);
}
