import 'react-native-gesture-handler/jestSetup';

import AsyncStorage from '@react-native-async-storage/async-storage';

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
// Jest has no layout engine, and FlashList renders no row until it has measured its container.
jest.mock('@shopify/flash-list', () => ({ FlashList: jest.requireActual('react-native').FlatList }));
jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));
// Importing it registers for push tokens; tests hand in a stand-in for local notifications.
jest.mock('expo-notifications', () => ({}));

// Screen tests open no socket.
globalThis.WebSocket = class extends EventTarget {
  send() {}
  close() {}
} as unknown as typeof WebSocket;

beforeEach(() => AsyncStorage.clear());
