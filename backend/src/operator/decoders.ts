import type { Command } from 'commander';
import { householdCalled } from '../accounts/households';
import { surveyDecoders } from '../decoders/queries';
import {
  addDecoder,
  changeDecoder,
  reissueCredential,
  removeDecoder,
  revokeDecoder,
  type DecoderDetails,
} from '../decoders/registry';
import { report, withStorage } from './command';
import { wordDecoders } from './decoder-wording';

const TUNERS = ['--tuners <count>', 'how many channels it can receive at once'] as const;

const wordCredential = (issued: { id: string; name: string; credential: string }) => [
  `Decoder ${issued.name} (${issued.id})`,
  `Credential: ${issued.credential}`,
  'Put it on the decoder now. It is not shown again.',
];

export function addCommands(topic: Command) {
  topic
    .command('add')
    .description('Add a decoder to a household, and print its credential')
    .argument('<household>', 'its reference or id')
    .argument('<name>', 'what viewers see, such as "Living room"')
    .option(...TUNERS, Number, 2)
    .action(async (household: string, name: string, { tuners }: { tuners: number }) => {
      const added = await withStorage(async (storage) => {
        const { id } = await householdCalled(storage.db, household);
        return addDecoder(storage, id, { name, tuners });
      });
      report(topic, added, wordCredential);
    });

  topic
    .command('list')
    .description('List decoders, with whether each is online')
    .argument('[household]', "only this household's")
    .action(async (household?: string) => {
      const found = await withStorage(async ({ db }) =>
        surveyDecoders(db, household && (await householdCalled(db, household)).id),
      );
      report(topic, found, wordDecoders);
    });

  const onDecoder = (name: string, description: string) =>
    topic.command(name).description(description).argument('<id>', 'as "decoders list" shows it');

  onDecoder('set', 'Change its name or its number of tuners')
    .option('--name <name>', 'what viewers see')
    .option(...TUNERS, Number)
    .action(async (id: string, change: Partial<DecoderDetails>) => {
      const changed = await withStorage((storage) => changeDecoder(storage, id, change));
      report(topic, changed, ({ name, tuners }) => `Name: ${name}. Tuners: ${tuners}.`);
    });

  onDecoder('revoke', 'Cut it off at once, keeping its recordings').action(async (id: string) => {
    const revoked = await withStorage((storage) => revokeDecoder(storage, id));
    report(topic, revoked, ({ name }) => `${name} is cut off. To undo: decoders reissue ${id}`);
  });

  onDecoder('reissue', 'Replace its credential with a new one').action(async (id: string) => {
    report(topic, await withStorage((storage) => reissueCredential(storage, id)), wordCredential);
  });

  onDecoder('remove', 'Forget a revoked decoder, with its recordings').action(
    async (id: string) => {
      const removed = await withStorage((storage) => removeDecoder(storage, id));
      report(topic, removed, ({ name }) => `${name} is removed.`);
    },
  );
}
