const { mkdirSync, writeFileSync } = require('node:fs');
const { join } = require('node:path');
const { buildSync } = require('esbuild');
const { ROOT, isAppSource, namesImported } = require('./namesImported');

const FOLDER = join(ROOT, '.expo/shaken');

/** Plain JavaScript that only the app imports, and of which it uses a small part. */
const LIBRARIES = ['zod/mini', 'fflate', 'react-i18next', '@tanstack/react-query'];

/** Plain JavaScript in many small files. It is kept whole, but as one module, which is smaller and starts sooner. */
const JOINED = ['@react-navigation/core'];

function writeCopy(library, exported) {
  const { outputFiles } = buildSync({
    stdin: { contents: `export ${exported} from '${library}';`, resolveDir: ROOT },
    bundle: true,
    format: 'esm',
    external: ['react', 'i18next', 'use-latest-callback', 'use-sync-external-store'],
    define: { 'process.env.NODE_ENV': '"production"' },
    // Outside node_modules, React Compiler would take it for the app's own code.
    banner: { js: "'use no memo';" },
    write: false,
  });
  // esbuild writes this where CommonJS code requires an external module, which would fail only when run.
  if (outputFiles[0].text.includes('Dynamic require of'))
    throw new Error(`A part of ${library} must be made external.`);
  const filePath = join(FOLDER, `${library.replace(/\W/g, '_')}.js`);
  mkdirSync(FOLDER, { recursive: true });
  writeFileSync(filePath, outputFiles[0].text);
  return filePath;
}

/**
 * Metro bundles all of a library, used or not. This has esbuild write copies that hold only what the app imports,
 * and returns a function that gives an import its copy. A library whose use cannot be told gets none, and stays whole.
 */
function shakeLibraries(namesOf = namesImported) {
  const copies = new Map(JOINED.map((library) => [library, writeCopy(library, '*')]));
  for (const library of LIBRARIES) {
    const names = namesOf(library);
    if (names) copies.set(library, writeCopy(library, `{ ${names} }`));
  }
  return (importer, library) => {
    if (copies.has(library) && !JOINED.includes(library) && !isAppSource(importer))
      throw new Error(`${importer} imports ${library} too. Take it off the list in shakenLibraries.js.`);
    return copies.get(library);
  };
}

module.exports = { shakeLibraries };
