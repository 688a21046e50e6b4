import { readdirSync, readFileSync } from 'node:fs';
import { WATCH_PATIENCE_MS } from '@afterglow/core/watch/protocol';
import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage } from '@ast-grep/napi';
import { expect, test } from 'vitest';
import { z } from 'zod';
import { samples } from '../../core/test/watch/samples';

registerDynamicLanguage({ swift });

const FOLDER = `${import.meta.dirname}/../../mobile/ios/AfterglowWatch`;
const SOURCES = readdirSync(FOLDER).filter((name) => name.endsWith('.swift'));

const read = (name) => readFileSync(`${FOLDER}/${name}`, 'utf8');
const treeOf = (code) => parse('swift', code).root();
const findKind = (node, kind) => node.findAll({ rule: { kind } });

/** The parser shows a missing token, such as a brace, as a leaf without text. */
function syntaxErrors(node) {
  const isBroken = node.kind() === 'ERROR' || (node.isLeaf() && node.text() === '');
  return isBroken ? [`line ${node.range().start.line + 1}`] : node.children().flatMap(syntaxErrors);
}

test.each([...SOURCES, '../Afterglow/AppDelegate.swift', '../Afterglow/SceneDelegate.swift'])(
  '%s parses',
  (name) => {
    expect(syntaxErrors(treeOf(read(name)))).toEqual([]);
  },
);

test('the parser notices a missing brace', () => {
  expect(syntaxErrors(treeOf(read('PageView.swift').replace('}', '')))).not.toEqual([]);
});

const declarations = findKind(treeOf(read('WatchProtocol.swift')), 'class_declaration');

/** What Codable accepts for a type in WatchProtocol.swift, except that no field may go unread. */
function schemaOf(type) {
  if (type.endsWith('?')) return schemaOf(type.slice(0, -1)).optional();
  if (type.startsWith('[')) return z.array(schemaOf(type.slice(1, -1)));
  if (type === 'String') return z.string();
  if (type === 'Double') return z.number();

  const declared = declarations.find((node) => node.field('name').text() === type);
  const cases = findKind(declared, 'enum_entry').flatMap((entry) => entry.fieldChildren('name'));
  if (cases.length > 0) return z.enum(cases.map((name) => name.text()));
  const fields = findKind(declared, 'property_declaration').map((property) => {
    const [, name, fieldType] = /^\w+ (\w+): (\S+)$/.exec(property.text());
    return [name, schemaOf(fieldType)];
  });
  return z.strictObject(Object.fromEntries(fields));
}

test.each(samples)('the message types fit $name', ({ request, reply }) => {
  expect(schemaOf('WatchRequest').parse(request)).toEqual(request);
  expect(schemaOf('WatchReply').parse(reply)).toEqual(reply);
});

test('the watch waits as long as the protocol says', () => {
  expect(read('WatchProtocol.swift')).toContain(`patienceSeconds = ${WATCH_PATIENCE_MS / 1000}.0`);
});

test('every string has a Norwegian translation', () => {
  const code = SOURCES.map(read).join('\n');
  const shown = [...code.matchAll(/"([A-Z][a-z ]+)"/g)].map(([, text]) => text);
  const { strings } = JSON.parse(read('Localizable.xcstrings'));
  const translated = Object.keys(strings).filter((text) => strings[text].localizations.nb);
  expect(new Set(translated)).toEqual(new Set(shown));
});
