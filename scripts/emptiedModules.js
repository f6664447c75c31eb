const { readFileSync } = require('node:fs');
const { join } = require('node:path');
const { ROOT, isAppSource, namesImported } = require('./namesImported');

/**
 * The releases whose source was read, and seen not to need the parts below: the libraries that lose a part, and
 * those that import them. After an upgrade nothing is emptied until it has been read again and its number changed here.
 */
const CHECKED = {
  '@gorhom/bottom-sheet': '5.2.14',
  'expo-sqlite': '57.0.7',
  'react-native-gesture-handler': '2.32.0',
  'react-native-reanimated': '4.5.1',
  'react-native-svg': '15.15.4',
};

/**
 * When the library's file `from` imports `part`, it gets an empty module. A part that the library offers to apps
 * has `onlyUsing`: the names known to work without it. If the app imports any other name, the part stays.
 */
const UNUSED_PARTS = [
  {
    library: 'react-native-reanimated',
    from: /^(src|lib\/module)\/(layoutReanimation\/)?index\.[jt]s$/,
    part: /defaultAnimations|defaultTransitions|screenTransition/,
    onlyUsing: /^(default|Easing|ReduceMotion|cancelAnimation|(use|with|interpolate|runOn)\w*)$/,
  },
  {
    library: 'react-native-gesture-handler',
    from: /^(src|lib\/module)\/index\.[jt]s$/,
    part: /components\/(Pressable|DrawerLayout|Swipeable)$/,
    onlyUsing: /^(Gesture|GestureDetector|GestureHandlerRootView)$/,
  },
  {
    library: 'react-native-svg',
    from: /^src\/(ReactNativeSVG|elements)\.ts$/,
    part: /^\.\/(xml|deprecated|fabric|utils\/fetchData|elements\/filters\/\w+)$/,
    onlyUsing: /^(default|Svg|Circle|Defs|G|Line|LinearGradient|Path|Rect|Stop)$/,
  },
  // Called only behind IS_WEB.
  {
    library: 'react-native-reanimated',
    from: /^src\/createAnimatedComponent\/AnimatedComponent\.tsx$/,
    part: /layoutReanimation\/web/,
    isNeededOnWeb: true,
  },
  // Called only behind __DEV__.
  { library: 'react-native-reanimated', from: /\/(Native|JS)Reanimated\.[jt]s$/, part: /workletsVersion/ },
  { library: 'expo-sqlite', from: /^build\/SQLiteDevToolsClient\.js$/, part: /^expo\/devtools$/ },
];

const installedVersion = (library) =>
  JSON.parse(readFileSync(join(ROOT, 'node_modules', library, 'package.json'), 'utf8')).version;

/** Returns a function that says whether an import of a release build gets an empty module. */
function findUnusedParts(namesOf = namesImported, versionOf = installedVersion) {
  const isChecked = Object.entries(CHECKED).every(([library, version]) => versionOf(library) === version);
  const unused = UNUSED_PARTS.filter(
    ({ library, onlyUsing }) =>
      isChecked && (!onlyUsing || namesOf(library)?.every((name) => onlyUsing.test(name))),
  );
  if (unused.length < UNUSED_PARTS.length)
    console.warn('A library or its use has changed, so the bundle is larger. See scripts/emptiedModules.js.');

  return (importer, name, platform) => {
    const [, owner, file] =
      /.*\/node_modules\/((?:@[^/]+\/)?[^/]+)\/(.+)/.exec(importer.replaceAll('\\', '/')) ?? [];
    const isCut = unused.some(({ library, onlyUsing }) => onlyUsing && `${name}/`.startsWith(`${library}/`));
    if (isCut && !isAppSource(importer) && !(owner in CHECKED))
      throw new Error(`${importer} imports ${name}, and may need a part that emptiedModules.js leaves out.`);
    return unused.some(
      ({ library, from, part, isNeededOnWeb }) =>
        library === owner && from.test(file) && part.test(name) && !(isNeededOnWeb && platform === 'web'),
    );
  };
}

module.exports = { findUnusedParts };
