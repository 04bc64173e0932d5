import { runInThisContext } from 'node:vm';
import { DeviceEventEmitter } from 'react-native';
import { isIos, renewed, turboModule } from './stand-in';

/** The fetch that jest-expo installs never reaches a network. */
const nodeFetch: typeof fetch = runInThisContext('fetch');

/** Only Android judges for itself whether the Internet is in reach. */
const stateOf = (isConnected: boolean, isInternetReachable = isConnected) => ({
  type: isConnected ? 'wifi' : 'none',
  isConnected,
  ...(!isIos && { isInternetReachable }),
});
const state = renewed(() => stateOf(true));

turboModule('RNCNetInfo', () => ({
  getCurrentState: async () => ({ ...state }),
  configure() {},
  addListener() {},
  removeListeners() {},
}));

export function setOnline(isConnected: boolean, { reachesGoogle = isConnected } = {}) {
  Object.assign(state, stateOf(isConnected, reachesGoogle));
  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', { ...state });
}

const unreachable = () => Promise.reject(new Error('fetch failed'));

// No library may call its maker's servers.
globalThis.fetch = (url, init) =>
  (url as string).startsWith('http://127.0.0.1:') ? nodeFetch(url, init) : unreachable();

/** The test's other people stay online when the phone does not. */
export const phoneFetch: typeof fetch = (url, init) => (state.isConnected ? fetch(url, init) : unreachable());

// This also ends the library's timer for its next probe.
afterEach(() => setOnline(false));
