import { NativeModules, Platform } from 'react-native';

export const isIos = Platform.OS === 'ios';

const core = jest.requireMock('expo-modules-core');
const expoModules = new Map<string, object | null>([['ExpoGo', null]]);

// Any other name gets jest-expo's stand-in, which does nothing.
for (const lookUp of ['requireNativeModule', 'requireOptionalNativeModule']) {
  const otherwise = core[lookUp];
  core[lookUp] = (name: string) => (expoModules.has(name) ? expoModules.get(name) : otherwise(name));
}

/** An object whose members are made anew for each test. */
export function renewed<Members extends object>(create: () => Members, target = {}) {
  beforeEach(() => void Object.assign(target, create()));
  return Object.assign(target, create());
}

export function expoModule<Members extends object>(name: string, create: () => Members) {
  const module = renewed(create, new core.NativeModule());
  expoModules.set(name, Object.assign(module, { __expo_module_name__: name }));
  return module;
}

export function turboModule<Members extends object>(name: string, create: () => Members) {
  const value = renewed(create);
  Object.defineProperty(NativeModules, name, { value });
  return value;
}

export const permission = (
  status: 'granted' | 'denied' | 'undetermined',
  canAskAgain = status !== 'denied',
) => ({
  status,
  granted: status === 'granted',
  canAskAgain,
  expires: 'never',
});

export const nativeError = (code: string) => Object.assign(new Error(code), { code });
