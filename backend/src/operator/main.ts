import { Command } from 'commander';
import { exitWith } from '../platform/fatal';
import { loadJobQueue } from './job-queue';

interface Topic {
  name: string;
  summary: string;
  load(): Promise<{ addCommands(topic: Command): void }>;
}

const TOPICS: Topic[] = [
  {
    name: 'status',
    summary: 'How feeds, guide, decoders, jobs and disk are doing',
    load: () => import('./status'),
  },
  { name: 'channels', summary: 'The line-up and its rights', load: () => import('./channels') },
  { name: 'guide', summary: 'The TV guide', load: () => import('./guide') },
  {
    name: 'households',
    summary: 'Households, their networks and their accounts',
    load: () => import('./households'),
  },
  { name: 'decoders', summary: 'Set-top boxes', load: () => import('./decoders') },
  { name: 'titles', summary: 'Films and series', load: () => import('./titles') },
  {
    name: 'billing',
    summary: 'Charges for rentals and purchases',
    load: () => import('./billing'),
  },
];

const operator = new Command('operator')
  .description('Runs an Afterglow service')
  .option('--json', 'print the result as JSON')
  .showHelpAfterError('Add --help to see how the command is used.')
  .configureHelp({ showGlobalOptions: true });

for (const { name, summary, load } of TOPICS) {
  const topic = operator.command(name).description(summary);
  // Loading only the topic that was asked for keeps every command quick to start.
  if (!process.argv.includes(name)) continue;
  await loadJobQueue();
  (await load()).addCommands(topic);
}

await operator.parseAsync().catch(exitWith);
