import { readFileSync } from 'node:fs';
import ts from 'typescript';
import { expect, it } from 'vitest';

const entriesOf = (node: object, prefix = ''): [string, string][] =>
  Object.entries(node).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key.replace(/_(one|other)$/, ''), value]]
      : entriesOf(value, `${prefix}${key}.`),
  );

/** By the compiler's types, so that a key built from a union counts only for the members of that union. */
function findCalls() {
  const { fileNames, options } = ts.parseJsonConfigFileContent(
    ts.readConfigFile('tsconfig.json', ts.sys.readFile).config,
    ts.sys,
    '.',
  );
  const program = ts.createProgram(fileNames, options);
  const checker = program.getTypeChecker();
  const calls: { key: string; given: string[]; file: string }[] = [];
  function visit(node: ts.Node) {
    if (ts.isCallExpression(node) && /(^|\.)t$/.test(node.expression.getText())) {
      const [keys, values] = node.arguments.map((argument) => checker.getTypeAtLocation(argument));
      const given = values?.getProperties().map(({ name }) => name) ?? [];
      for (const member of keys.isUnion() ? keys.types : [keys]) {
        const key = member.isStringLiteral() ? member.value : `unknown: ${node.getText()}`;
        calls.push({ key, given, file: node.getSourceFile().fileName });
      }
    }
    ts.forEachChild(node, visit);
  }
  for (const name of fileNames) visit(program.getSourceFile(name)!);
  return calls;
}

const english = new Map(entriesOf(JSON.parse(readFileSync('src/i18n/locales/en.json', 'utf8'))));
const calls = findCalls();

/** app.config.ts hands this to the system, which shows it. */
const SYSTEM_KEY = 'app.faceId';

it('uses every English key, and no other', () => {
  expect([...new Set([SYSTEM_KEY, ...calls.map(({ key }) => key)])].sort()).toEqual(
    [...english.keys()].sort(),
  );
});

it('fills every placeholder', () => {
  const unfilled = calls.flatMap(({ key, given, file }) =>
    [...(english.get(key) ?? '').matchAll(/\{\{(\w+)\}\}/g)]
      .filter(([, name]) => !given.includes(name))
      .map(([, name]) => `${file}: ${key} lacks ${name}`),
  );
  expect(unfilled).toEqual([]);
});
