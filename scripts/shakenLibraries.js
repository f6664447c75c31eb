const { mkdirSync, readdirSync, readFileSync, writeFileSync } = require('node:fs');
const { dirname, extname, join } = require('node:path');
const { buildSync, transformSync } = require('esbuild');

const ROOT = dirname(require.resolve('../package.json'));
const FOLDER = join(ROOT, '.expo/shaken');

/** Plain JavaScript that only the app imports, and of which it uses a small part. */
const LIBRARIES = ['zod/mini', 'fflate', 'react-i18next', '@tanstack/react-query'];

/** Native components and worklets have to go through Babel, so these are not bundled: each part comes from its own file. */
const SOURCE_OF_PART = {
  'react-native-svg': (name) => [`elements/${name === 'default' ? 'Svg' : name}`],
  '@gorhom/bottom-sheet': (name) =>
    ({
      default: ['components/bottomSheet'],
      BottomSheetTextInput: ['components/bottomSheetTextInput'],
      useBottomSheetInternal: ['hooks/useBottomSheetInternal', name],
    })[name],
};

const readSources = () =>
  readdirSync(join(ROOT, 'src'), { recursive: true })
    .filter((file) => /(?<!\.test)\.tsx?$/.test(file))
    .map((file) => ({ loader: extname(file).slice(1), text: readFileSync(join(ROOT, 'src', file), 'utf8') }));

/** The values that one file takes from a library: by name, as the default, or as members of a namespace. */
function namesIn({ text, loader }, library) {
  // With the types gone and the spacing made regular, what is left is simple to read.
  const { code } = transformSync(text, { loader, minifyWhitespace: true });
  const statements = [
    ...code.matchAll(new RegExp(`\\b(?:import|export) ?([\\w$,{}* ]+?) ?from"${library}"`, 'g')),
  ];
  if (statements.length !== code.split(`"${library}"`).length - 1)
    throw new Error(`Take from ${library} only with import statements, so that its copy holds what is used.`);
  return statements.flatMap(([, clause]) => {
    const [, namespace] = /^\*as (\w+)/.exec(clause) ?? [];
    if (namespace) return code.match(new RegExp(`(?<=\\b${namespace}\\.)\\w+`, 'g')) ?? [];
    const named = /\{(.+)\}/.exec(clause)?.[1].split(',') ?? [];
    return [...named.map((part) => part.split(' as ')[0]), ...(/^\w/.test(clause) ? ['default'] : [])];
  });
}

function namesUsed(library, sources) {
  const importers = sources.filter(({ text }) => text.includes(`'${library}'`));
  return [...new Set(importers.flatMap((source) => namesIn(source, library)))].sort();
}

const shake = (library, names) =>
  buildSync({
    stdin: { contents: `export { ${names} } from '${library}';`, resolveDir: ROOT },
    bundle: true,
    format: 'esm',
    external: ['react', 'i18next', 'use-sync-external-store'],
    define: { 'process.env.NODE_ENV': '"production"' },
    // Outside node_modules, React Compiler would take it for the app's own code.
    banner: { js: "'use no memo';" },
    write: false,
  }).outputFiles[0].text;

/** As getters, since Metro would evaluate every re-exported default at once. */
const pickParts = (library, names) => {
  const getters = names.map((name) => {
    const [file, exported = 'default'] = SOURCE_OF_PART[library](name);
    return `get ${name}() { return require('${library}/src/${file}').${exported}; }`;
  });
  return `module.exports = { __esModule: true, ${getters.join(',\n')} };`;
};

function write(library, code) {
  const filePath = join(FOLDER, `${library.replace(/\W/g, '_')}.js`);
  writeFileSync(filePath, code);
  return { type: 'sourceFile', filePath };
}

/**
 * Metro bundles all of a library, used or not. This writes copies that hold only what `src` imports, and returns
 * Metro's resolution for each. Expo's own tree shaking saves less, and evaluates far more modules at launch.
 */
function writeShakenLibraries() {
  const sources = readSources();
  mkdirSync(FOLDER, { recursive: true });
  const copyOf = (cut) => (library) => [library, write(library, cut(library, namesUsed(library, sources)))];
  return new Map([...LIBRARIES.map(copyOf(shake)), ...Object.keys(SOURCE_OF_PART).map(copyOf(pickParts))]);
}

module.exports = { namesUsed, writeShakenLibraries };
