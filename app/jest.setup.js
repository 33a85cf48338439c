/* global jest */
// The libraries' own JavaScript runs in these tests, over stand-ins for their native halves.

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

// jest-expo makes a new stand-in for each caller, lacks Android's channels, and passes for Expo Go.
const expoModules = jest.requireMock('expo-modules-core');
const { requireOptionalNativeModule } = expoModules;
const natives = {
  ExpoGo: null,
  ExpoNotificationChannelManager: { setNotificationChannelAsync: jest.fn() },
  ExpoNotificationChannelGroupManager: {},
};
expoModules.requireNativeModule = (name) =>
  name in natives ? natives[name] : (natives[name] = requireOptionalNativeModule(name));

const { NativeModules } = jest.requireActual('react-native');
for (const picker of ['RNCDatePicker', 'RNCTimePicker', 'RNCMaterialDatePicker', 'RNCMaterialTimePicker']) {
  NativeModules[picker] = {};
}
