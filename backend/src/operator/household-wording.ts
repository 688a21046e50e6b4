import type { describeHousehold, searchHouseholds } from '../accounts/households';
import type { importHouseholds } from '../accounts/import-households';
import type { locateAddress } from '../context/network-claims';
import { table } from './command';
import { wordRecordings } from './decoder-wording';
import { describeWarnings } from './warnings';

type ResultOf<Work extends (...input: never[]) => unknown> = Awaited<ReturnType<Work>>;

const yesOrNo = (value: boolean) => (value ? 'yes' : 'no');
const stateOf = ({ suspended }: { suspended: boolean }) => (suspended ? 'suspended' : 'active');

const tableOr = (whenEmpty: string, ...[head, rows]: Parameters<typeof table>) =>
  rows.length > 0 ? table(head, rows) : whenEmpty;

export function wordImport({ households, accounts, ...warned }: ResultOf<typeof importHouseholds>) {
  const tally = ({ listed, added, changed }: typeof households) =>
    `${added} added, ${changed} changed, ${listed - added - changed} unchanged`;
  return [
    `Households: ${tally(households)}`,
    `Accounts: ${tally(accounts)}`,
    ...describeWarnings(warned),
  ];
}

export const wordList = (found: ResultOf<typeof searchHouseholds>) =>
  tableOr(
    'No households were found.',
    ['Household', 'Accounts', 'Equipment', 'State'],
    found.map((one) => [one.reference, one.usernames.join(', '), one.equipment, stateOf(one)]),
  );

export function wordLocation({
  address,
  verdict,
  household,
  claims,
}: ResultOf<typeof locateAddress>) {
  const verdicts = {
    home: `is the home of ${household}.`,
    suspended: `counts as away: it belongs to ${household}, which is suspended.`,
    shared: 'counts as away: several households have it. To give it to one, use: households assign',
    unknown: "counts as away: it is in no household's networks.",
  };
  return [
    `${address} ${verdicts[verdict]}`,
    tableOr(
      'A viewer who is at home may be on a VPN. If this is your own proxy, add it to TRUSTED_PROXIES.',
      ['Household', 'Network', 'Held'],
      claims.map(({ household, network, releasedAt }) => [
        household,
        network,
        releasedAt ? `until ${releasedAt.toISOString()}` : 'now',
      ]),
    ),
  ];
}

export function wordHousehold(household: ResultOf<typeof describeHousehold>) {
  return [
    `Household ${household.reference} (${household.id})`,
    `State: ${stateOf(household)}. Equipment: ${household.equipment}.`,
    tableOr(
      'It has no network, so its viewers always count as away.',
      ['Network', 'Counts as'],
      household.networks.map(({ network, sharedWith }) => [
        network,
        sharedWith > 0 ? `away where shared (other households: ${sharedWith})` : 'home',
      ]),
    ),
    tableOr(
      'It has no account.',
      ['Username', 'Email', 'Activated', 'PIN', 'Devices signed in'],
      household.accounts.map(({ username, email, activated, hasPin, devices }) => [
        username,
        email,
        yesOrNo(activated),
        yesOrNo(hasPin),
        devices,
      ]),
    ),
    ...wordRecordings(household.decoders),
  ];
}
