// Each launch loads the app's own modules afresh. Libraries load once, since they take seconds.
import * as ReactNative from 'react-native';
import { registerCSS, setupAllComponents } from 'react-native-css-interop/test';
import safeArea from 'react-native-safe-area-context/jest/mock';

// React Native loads each part on first use, and would load it again after a launch.
const parts = {};
const reactNative = new Proxy(ReactNative, {
  get: (all, name) =>
    name === 'AppState' || name === 'Linking'
      ? Object.assign({}, all[name], jest.requireActual('../../../dev/phone/react-native')[name])
      : (parts[name] ??= all[name]),
});
jest.doMock('react-native', () => reactNative);
jest.doMock('react-native-safe-area-context', () => safeArea);

// These share one event emitter only if they load together.
export const { BackHandler, DeviceEventEmitter, Keyboard, Platform, useWindowDimensions } =
  reactNative;

const size = { width: 375, height: 667, scale: 2, fontScale: 1 };
reactNative.Dimensions.set({ window: size, screen: size });

/** Android's date and time dialogs. */
export const dialog = { open: jest.fn() };
for (const kind of ['Date', 'Time', 'MaterialDate', 'MaterialTime']) {
  reactNative.NativeModules[`RNC${kind}Picker`] = dialog;
}

const LIBRARIES = [
  'react',
  'react-native-css-interop',
  'react-native-css-interop/jsx-runtime',
  'nativewind',
  'expo-font',
  'expo-image',
  'expo-splash-screen',
  'expo-status-bar',
  'expo-system-ui',
  '@expo/vector-icons/Ionicons',
  '@hookform/resolvers/yup',
  '@react-native-community/datetimepicker',
  '@react-navigation/bottom-tabs',
  '@react-navigation/native',
  '@react-navigation/native-stack',
  'fflate',
  'luxon',
  'react-hook-form',
  'react-native-gesture-handler',
  'react-native-gesture-handler/ReanimatedSwipeable',
  'react-native-reanimated',
  'react-native-svg',
  'react-native-zoom-toolkit',
  'sql.js',
  'yup',
];
for (const name of LIBRARIES) {
  const loaded = jest.requireActual(name);
  jest.doMock(name, () => loaded);
}

setupAllComponents();
beforeEach(() => registerCSS(process.env.PHONE_CSS, { inlineRem: 16 }));
