/** From the top. A folder may import from its own layer and from those below it. */
const LAYERS = [
  ['navigation'],
  ['features'],
  ['components'],
  ['state'],
  ['design', 'i18n'],
  ['data'],
  ['platform'],
  ['domain'],
];

const inFolders = (...folders) => `^src/(${folders.join('|')})/`;
const inPackages = (pattern) => `(^|node_modules/)(${pattern})($|[-/])`;
const forbid = (name, comment, from, to) => ({ name, comment, severity: 'error', from, to });

const upwards = LAYERS.slice(1).map((folders, index) =>
  forbid(
    'upwards',
    'Imports run downwards only.',
    { path: inFolders(...folders) },
    { path: inFolders(...LAYERS.slice(0, index + 1).flat()) },
  ),
);

module.exports = {
  forbidden: [
    ...upwards,
    forbid(
      'past-state',
      'Read and write through src/state.',
      { path: '^src/[^/]+/', pathNot: inFolders('state', 'data') },
      { path: inFolders('data') },
    ),
    forbid(
      'device',
      'Only src/platform touches the device.',
      { path: '^src/[^/]+/', pathNot: inFolders('platform') },
      { path: inPackages('expo|@react-native-async-storage') },
    ),
    forbid(
      'impure-domain',
      'The domain is pure rules.',
      { path: inFolders('domain') },
      { path: inPackages('react|@?expo|i18next|sql\\.js') },
    ),
    forbid(
      'circle-of-files',
      'These files import each other. Types do not count, since they are gone when the code runs.',
      {},
      { circular: true, viaOnly: { dependencyTypesNot: ['type-only'] } },
    ),
    {
      ...forbid(
        'circle-of-features',
        'These features import each other. Move what they share down to components or state.',
        { path: '^src/features/[^/]+$' },
        { path: '^src/features/[^/]+$', circular: true },
      ),
      scope: 'folder',
    },
    forbid(
      'inside-a-feature',
      "A feature's subfolders are its own. A circle of features through one would go unseen.",
      { path: '^src/features/([^/]+)/' },
      { path: '^src/features/[^/]+/[^/]+/', pathNot: '^src/features/$1/' },
    ),
    forbid(
      'not-found',
      'No rule can check an import that is not found.',
      {},
      { path: '^(@/|\\.)', couldNotResolve: true },
    ),
  ],
  options: {
    exclude: '\\.test\\.tsx?$',
    doNotFollow: 'node_modules',
    tsConfig: { fileName: 'tsconfig.json' },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: { extensions: ['.ts', '.tsx', '.js'] },
  },
};
