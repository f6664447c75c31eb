const { readFileSync } = require('node:fs');
const { join } = require('node:path');
const { ROOT, isAppSource, namesImported } = require('./namesImported');

/**
 * The releases whose source was read, and seen not to need the parts below: the libraries that lose a part, and
 * those that import them. After an upgrade nothing is emptied until it has been read again and its number changed here.
 */
const CHECKED = {
  '@gorhom/bottom-sheet': '5.2.14',
  '@react-navigation/bottom-tabs': '7.24.0',
  '@react-navigation/elements': '2.9.49',
  '@react-navigation/native': '7.5.5',
  '@react-navigation/native-stack': '7.22.0',
  'expo-notifications': '57.0.26',
  'expo-sqlite': '57.0.7',
  'react-native-gesture-handler': '2.32.0',
  'react-native-reanimated': '4.5.1',
  'react-native-screens': '4.26.2',
  'react-native-svg': '15.15.4',
};

/** The names known to work without the parts below. If the app imports any other, nothing is emptied. */
const WORKING_NAMES = {
  '@gorhom/bottom-sheet': /^(default|BottomSheet(ScrollView|TextInput|View))$/,
  '@react-navigation/bottom-tabs': /^createBottomTabNavigator$/,
  '@react-navigation/elements': /^useHeaderHeight$/,
  '@react-navigation/native': /^(?!createSta|Link$|ServerContainer|useLinkTo|useRoutePath|useScrollToTop)/,
  'expo-notifications': /^(?!getExpoPushTokenAsync|setAutoServerRegistrationEnabledAsync)/,
  'react-native-gesture-handler': /^(Gesture|GestureDetector|GestureHandlerRootView)$/,
  'react-native-reanimated':
    /^(default|Easing|cancelAnimation|interpolate|use(AnimatedStyle|DerivedValue|SharedValue)|with(Spring|Timing))$/,
  'react-native-screens': /^enableScreens$/,
  'react-native-svg': /^(default|Svg|Defs|G|LinearGradient|Path|Rect|Stop)$/,
};

/** When the library's file `from` imports `part`, it gets an empty module. */
const UNUSED_PARTS = [
  {
    library: '@gorhom/bottom-sheet',
    from: /^(src|lib\/module)\/(components\/bottomSheetScrollable\/)?index\.[jt]s$/,
    part: /\/(bottomSheet(Modal|ModalProvider|Backdrop)|BottomSheet\w+List)$/,
  },
  {
    library: '@react-navigation/native',
    from: /^lib\/module\/index\.js$/,
    part: /\/(createSta\w+|Link|ServerContainer|useLinkTo|useRoutePath|useScrollToTop)\.js$/,
  },
  // These two are the stock tab bar's items and the stock header. See `hasOwnBars`.
  {
    library: '@react-navigation/bottom-tabs',
    from: /^lib\/module\/views\/BottomTabBar\.js$/,
    part: /BottomTabItem/,
  },
  {
    library: '@react-navigation/elements',
    from: /^lib\/module\/index\.js$/,
    part: /\/(Badge|Button|Header|HeaderBackButton|HeaderBackground|HeaderButton|Label|PlatformPressable)\.js$/,
    isNeededOnWeb: true,
  },
  { library: 'react-native-screens', from: /^src\/index\.tsx$/, part: /components\/tabs$/ },
  {
    library: 'expo-notifications',
    from: /^build\/index\.js$/,
    part: /getExpoPushTokenAsync|DevicePushTokenAutoRegistration/,
  },
  {
    library: 'react-native-gesture-handler',
    from: /^(src|lib\/module)\/index\.[jt]s$/,
    part: /components\/(Pressable|DrawerLayout|Swipeable|gestureHandlerRootHOC)$/,
  },
  {
    library: 'react-native-reanimated',
    from: /^(src|lib\/module)\/(layoutReanimation\/)?index\.[jt]s$/,
    part: /\/(defaultAnimations|defaultTransitions|screenTransition|css|interpolateColor|jestUtils|PerformanceMonitor)$/,
  },
  {
    library: 'react-native-reanimated',
    from: /^src\/(animation|hook|platformFunctions|layoutReanimation\/animationBuilder)\/index\.ts$/,
    part: /\/(clamp|decay|repeat|sequence|Keyframe|getRelativeCoords|use(AnimatedKeyboard|AnimatedSensor|FrameCallback|Timestamp))$/,
    isNeededOnWeb: true,
  },
  {
    library: 'react-native-svg',
    from: /^src\/(ReactNativeSVG|elements)\.ts$/,
    part: /^\.\/(xml|deprecated|fabric|utils\/fetchData|elements\/(?!(Shape|Svg|Defs|G|LinearGradient|Path|Rect|Stop)$).+)$/,
  },
  // Called only behind IS_WEB or SHOULD_BE_USE_WEB.
  {
    library: 'react-native-reanimated',
    from: /^src\/(createAnimatedComponent\/AnimatedComponent\.tsx|\w+\/(updateProps|reanimatedModuleInstance)\.ts)$/,
    part: /(layoutReanimation|common)\/web|js-reanimated$/,
    isNeededOnWeb: true,
  },
  // Called only behind __DEV__.
  { library: 'react-native-reanimated', from: /\/(Native|JS)Reanimated\.[jt]s$/, part: /workletsVersion/ },
  { library: 'expo-sqlite', from: /^build\/SQLiteDevToolsClient\.js$/, part: /^expo\/devtools$/ },
];

const installedVersion = (library) =>
  JSON.parse(readFileSync(join(ROOT, 'node_modules', library, 'package.json'), 'utf8')).version;

/** Whether the tabs are given both a `header` and a `tabBar`, so that the library draws neither of its own. */
const hasOwnBars = () =>
  /header: .*tabBar=/s.test(readFileSync(join(ROOT, 'src/navigation/Tabs.tsx'), 'utf8'));

/** Returns a function that says whether an import of a release build gets an empty module. */
function findUnusedParts(namesOf = namesImported, versionOf = installedVersion) {
  const isAsChecked =
    hasOwnBars() &&
    Object.entries(CHECKED).every(([library, version]) => versionOf(library) === version) &&
    Object.entries(WORKING_NAMES).every(([library, names]) =>
      namesOf(library)?.every((name) => names.test(name)),
    );
  if (!isAsChecked) {
    console.warn('A library or its use has changed, so the bundle is larger. See scripts/emptiedModules.js.');
    return () => false;
  }

  return (importer, name, platform) => {
    const [, owner, file] =
      /.*\/node_modules\/((?:@[^/]+\/)?[^/]+)\/(.+)/.exec(importer.replaceAll('\\', '/')) ?? [];
    const isCut = Object.keys(WORKING_NAMES).some((library) => `${name}/`.startsWith(`${library}/`));
    if (isCut && !isAppSource(importer) && !(owner in CHECKED))
      throw new Error(`${importer} imports ${name}, and may need a part that emptiedModules.js leaves out.`);
    return UNUSED_PARTS.some(
      ({ library, from, part, isNeededOnWeb }) =>
        library === owner && from.test(file) && part.test(name) && !(isNeededOnWeb && platform === 'web'),
    );
  };
}

module.exports = { findUnusedParts };
