// Stand-ins for the libraries' Swift and Kotlin. Each answers in the shape that its library's source gives.
// They must all be there before a library's JavaScript loads.
import './alerts';
import './location';
import './network';
import './storage';
import './system-screens';
import { hash, randomUUID } from 'node:crypto';
import { Platform } from 'react-native';
import { expo } from '../../../app/app.json';
import { expoModule, isIos } from './stand-in';

// Metro writes this into the bundle. The router is not compiled here, so it reads the variable.
Object.assign(process.env, { EXPO_OS: Platform.OS });

expoModule('ExponentConstants', () => ({
  executionEnvironment: 'bare',
  manifest: isIos ? expo : JSON.stringify(expo),
}));

expoModule('ExpoCrypto', () => ({
  randomUUID: () => randomUUID(),
  digestStringAsync: async (algorithm: string, text: string) => hash(algorithm, text),
}));

// These two are native views, with no answers to stand in for.
jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));
jest.mock('@maplibre/maplibre-react-native', () => ({ Map: 'Map', Camera: 'Camera' }));

// An animation asks the phone's renderer for its view, which throws for one that the tests' renderer has just removed.
jest.mock('react-native/Libraries/Renderer/shims/ReactFabric', () => ({
  findNodeHandle: () => null,
  dispatchCommand() {},
  sendAccessibilityEvent() {},
}));

// The app has no topics, and SWC leaves this file's variable `module` to clash with Jest's.
jest.mock('expo-notifications/build/TopicSubscriptionModule', () => ({}));
