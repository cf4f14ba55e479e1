// A library's index file runs all that it lists. Metro leaves these parts out, since the app never uses them.

/** The linter refuses these, as the web build lacks them. */
const UNUSED_COMPONENTS = [
  'ActivityIndicator',
  'Button',
  'FlatList',
  'Image',
  'ImageBackground',
  'SectionList',
  'Switch',
  'TouchableHighlight',
  'TouchableNativeFeedback',
  'TouchableOpacity',
  'TouchableWithoutFeedback',
  'VirtualizedList',
];
const WEB_ONLY_COMPONENTS = ['CheckBox', 'Picker', 'ProgressBar'];

const EVERYWHERE = [
  // Messages in 50 other languages. zod loads English by its own path.
  /\/zod\/v4\/locales\/index\.js$/,
  /\/zod\/v4\/\w+\/(compile|serialize|deserialize|from-json-schema)\.js$/,
];
const ON_THE_WEB = [
  ...EVERYWHERE,
  // Only gesture-handler asks for it, and works without it.
  /\/node_modules\/react-native-reanimated\//,
  new RegExp(`/react-native-web/dist/exports/(${[...UNUSED_COMPONENTS, ...WEB_ONLY_COMPONENTS].join('|')})/`),
  /\/react-native-web\/.*\/Animated(FlatList|SectionList|Image)\.js$/,
  // Its buttons and its old engine. The app uses only gestures.
  /\/react-native-gesture-handler\/.*\/(web_hammer\/|components\/(?!GestureHandlerRootView))/,
];

const isUnused = (path, platform) =>
  (platform === 'web' ? ON_THE_WEB : EVERYWHERE).some((part) => part.test(path.replaceAll('\\', '/')));

module.exports = { isUnused, UNUSED_COMPONENTS };
