import 'react-native-gesture-handler/jestSetup';

jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default
);
jest.mock('@expo/vector-icons/Ionicons', () => 'Ionicons');

// @exodus/bytes selects Node's decoders when `Buffer` exists at load time. A phone has no `Buffer`.
jest.mock('@exodus/bytes/encoding-lite.js', () => {
  const nodeBuffer = globalThis.Buffer;
  globalThis.Buffer = undefined;
  const encoding = jest.requireActual('@exodus/bytes/encoding-lite.js');
  globalThis.Buffer = nodeBuffer;
  return encoding;
});
