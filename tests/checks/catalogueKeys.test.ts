import { readFileSync } from 'node:fs';
import ts from 'typescript';
import { expect, it } from 'vitest';

const keysOf = (node: object, prefix = ''): string[] =>
  Object.entries(node).flatMap(([key, value]) =>
    typeof value === 'string' ? prefix + key.replace(/_(one|other)$/, '') : keysOf(value, `${prefix}${key}.`),
  );

/** By the compiler's types, so that a key built from a union counts only for the members of that union. */
function keysInUse() {
  const { fileNames, options } = ts.parseJsonConfigFileContent(
    ts.readConfigFile('tsconfig.json', ts.sys.readFile).config,
    ts.sys,
    '.',
  );
  const program = ts.createProgram(fileNames, options);
  const checker = program.getTypeChecker();
  const used = new Set<string>();
  function visit(node: ts.Node) {
    if (ts.isCallExpression(node) && /(^|\.)t$/.test(node.expression.getText())) {
      const type = checker.getTypeAtLocation(node.arguments[0]);
      for (const member of type.isUnion() ? type.types : [type])
        used.add(member.isStringLiteral() ? member.value : `unknown: ${node.getText()}`);
    }
    ts.forEachChild(node, visit);
  }
  for (const name of fileNames) visit(program.getSourceFile(name)!);
  return used;
}

it('uses every English key, and no other', () => {
  const defined = new Set(keysOf(JSON.parse(readFileSync('src/i18n/locales/en.json', 'utf8'))));
  expect([...keysInUse()].sort()).toEqual([...defined].sort());
});
