const { readdirSync, readFileSync } = require('node:fs');
const { dirname, join } = require('node:path');
const ts = require('typescript');

const ROOT = dirname(require.resolve('../package.json'));
const WHOLE = Symbol('any part may be used');

const nodesUnder = (node) => {
  const nodes = [node];
  for (const each of nodes) ts.forEachChild(each, (child) => void nodes.push(child));
  return nodes;
};

/** `z.string` names a part. Anything else that is done with `z` could reach any part. */
function membersOf(namespace) {
  return nodesUnder(namespace.getSourceFile())
    .filter((node) => ts.isIdentifier(node) && node.text === namespace.text && node !== namespace)
    .map((node) =>
      ts.isPropertyAccessExpression(node.parent) && node.parent.expression === node
        ? node.parent.name.text
        : WHOLE,
    );
}

const namesOf = ({ elements }) => elements.map(({ propertyName, name }) => (propertyName ?? name).text);

function namesTakenBy(statement) {
  const { importClause, exportClause } = statement;
  if (exportClause && ts.isNamedExports(exportClause)) return namesOf(exportClause);
  if (!importClause) return [WHOLE];
  const { name, namedBindings: bindings } = importClause;
  const named = bindings && (ts.isNamedImports(bindings) ? namesOf(bindings) : membersOf(bindings.name));
  return [...(name ? ['default'] : []), ...(named ?? [])];
}

function namesInFile({ fileName, text }, library) {
  const compilerOptions = { target: 'esnext', module: 'preserve', jsx: 'react-jsx' };
  const withoutTypes = ts.transpileModule(text, { fileName, compilerOptions }).outputText;
  return nodesUnder(ts.createSourceFile('file.js', withoutTypes, ts.ScriptTarget.ESNext, true))
    .filter((node) => ts.isStringLiteralLike(node) && `${node.text}/`.startsWith(`${library}/`))
    .flatMap((path) => (path.text === library ? namesTakenBy(path.parent) : [WHOLE]));
}

function readSources() {
  const inSrc = readdirSync(join(ROOT, 'src'), { recursive: true }).map((file) => join('src', file));
  return ['index.ts', ...inSrc]
    .filter((file) => /(?<!\.test)\.[cm]?[jt]sx?$/.test(file))
    .map((fileName) => ({ fileName, text: readFileSync(join(ROOT, fileName), 'utf8') }));
}

/** The values that the app takes from a library, or null when that cannot be told from its source. */
function namesImported(library, sources = readSources()) {
  const names = sources
    .filter(({ text }) => text.includes(library))
    .flatMap((source) => namesInFile(source, library));
  return names.includes(WHOLE) ? null : [...new Set(names)].sort();
}

/** Whether `namesImported` reads this file. */
const isAppSource = (path) => path === join(ROOT, 'index.ts') || path.startsWith(join(ROOT, 'src/'));

module.exports = { ROOT, isAppSource, namesImported };
