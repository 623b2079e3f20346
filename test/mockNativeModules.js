// Libraries whose native part does not exist in Jest, replaced with the mocks that they publish.
jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest')
);

// Jest has no layout engine, and FlashList renders no row without measurements.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 360, height: 640 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 360, height: 640 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 360, height: 64 }),
}));

// expo-router's test library installs Reanimated's mock, with which the bottom sheet fails.
jest.mock('react-native-reanimated/mock', () => jest.requireActual('react-native-reanimated'));
