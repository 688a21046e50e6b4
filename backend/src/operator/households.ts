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
    .argument('<address>')
    .action(async (address: string) => {
      report(topic, await withStorage(({ db }) => locateAddress(db, address)), wordLocation);
    });
}

export function addCommands(topic: Command) {
  addFileCommands(topic);
  addLookups(topic);

  /** Each of these commands ends by showing the household as it now is. */
  function onHousehold<Rest extends unknown[]>(
    usage: string,
    description: string,
    change?: (storage: Storage, household: string, ...rest: Rest) => Promise<void>,
  ) {
    return topic
      .command(usage)
      .description(description)
      .action(async (name: string, ...rest: unknown[]) => {
        const household = await withStorage(async (storage) => {
          await change?.(storage, name, ...(rest as Rest));
          return describeHousehold(storage, name);
        });
        report(topic, household, wordHousehold);
      });
  }

  onHousehold('show <household>', 'Show its networks, accounts, decoders and recordings');
  onHousehold('edit <household>', 'Change its networks or equipment', editHousehold)
    .option('--networks <list>', 'all its addresses and prefixes, separated by spaces; "" for none')
    .option('--equipment <generation>', 'printed-logo or silver-button');
  onHousehold(
    'assign <household> <network>',
    'Give it a network, taking that from any other household',
    assignNetwork,
  );
  onHousehold(
    'suspend <household>',
    'Stop its viewing, buying and recording orders',
    (storage, name) => setSuspended(storage, name, true),
  );
  onHousehold('resume <household>', 'End a suspension', (storage, name) =>
    setSuspended(storage, name, false),
  );
  onHousehold(
    'set-account <household> <username> <email>',
    "Add an account, or correct an account's email",
    (storage, name, username: string, email: string) =>
      setAccount(storage, name, { username, email }),
  );
  onHousehold(
    'remove-account <household> <username>',
    'Sign an account out and remove it',
    removeAccount,
  );
  onHousehold('sign-out <household>', 'Sign out all its devices', signOutHousehold);
}
