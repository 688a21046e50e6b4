import { Command } from 'commander';
import { expect, test } from 'vitest';
import { runOperator } from '../../../test/support/operator';

const everyCommandOf = (parent) =>
  parent.commands.flatMap((command) => [command, ...everyCommandOf(command)]);

test('every command, argument and option has help', async () => {
  const { stdout } = await runOperator({}, '--help');
  const topics = [...stdout.matchAll(/^ {2}(\w+) {2,}(.+)/gm)];
  expect(topics.map(([, name]) => name)).toEqual(expect.arrayContaining(['status', 'billing']));

  const operator = new Command();
  for (const [, name, summary] of topics) {
    const { addCommands } = await import(`../../src/operator/${name}.ts`);
    addCommands(operator.command(name).description(summary));
  }
  for (const command of everyCommandOf(operator)) {
    expect(command.description(), command.name()).not.toBe('');
    for (const part of [...command.registeredArguments, ...command.options]) {
      expect(part.description, `${command.name()} ${part.name()}`).not.toBe('');
    }
  }
});

test('a database that cannot be reached is reported in one line, without its password', async () => {
  const DATABASE_URL = `postgres://me:hush@/afterglow?host=${import.meta.dirname}`;
  const { exitCode, stderr } = await runOperator({ DATABASE_URL }, 'status');
  expect(exitCode).toBe(1);
  expect(stderr).toMatch(/^Could not open the database at DATABASE_URL: .*\n$/);
  expect(stderr).not.toContain('hush');
});

test('an export that would overwrite a file is refused plainly', async () => {
  const existing = import.meta.dirname;
  const refused = await runOperator({}, 'billing', 'export', '2027-01', '--output', existing);
  expect(refused).toMatchObject({ exitCode: 1, stderr: expect.stringContaining('exists already') });
});
