import { waitFor } from '@testing-library/react-native';
import { DeviceEventEmitter, NativeModules } from 'react-native';
import { createPhoneNetwork } from '../../app/src/device/phone/network';

jest.useFakeTimers();

test('a phone is online while our server answers, whatever the system makes of the network', async () => {
  const withoutGoogle = { type: 'wifi', isConnected: true, isInternetReachable: false };
  NativeModules.RNCNetInfo.getCurrentState.mockResolvedValue(withoutGoogle);
  const asked = jest.fn(async (_url: unknown) => ({ status: 503 }) as Response);
  globalThis.fetch = asked;
  const heard = jest.fn();
  const stop = createPhoneNetwork('https://booking.example').watchOnline(heard);
  await waitFor(() => expect(heard).toHaveBeenCalledWith(true));

  heard.mockClear();
  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', withoutGoogle);
  await waitFor(() => expect(heard).toHaveBeenCalledWith(true));
  expect(heard).not.toHaveBeenCalledWith(false);

  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', { type: 'none', isConnected: false });
  expect(heard).toHaveBeenLastCalledWith(false);
  expect(new Set(asked.mock.calls.map(([url]) => url))).toEqual(new Set(['https://booking.example/health']));
  stop();
});
