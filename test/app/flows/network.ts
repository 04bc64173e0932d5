import { waitFor } from '@testing-library/react-native';
import { createPhoneNetwork } from '../../../app/src/device/phone/network';
import { setOnline } from '../native/network';
import { server } from '../server';

test('a phone is online while our server answers, whatever the system makes of the network', async () => {
  const asked = jest.spyOn(globalThis, 'fetch');
  const heard = jest.fn();
  const stop = createPhoneNetwork(server.url).watchOnline(heard);
  await waitFor(() => expect(heard).toHaveBeenCalledWith(true));

  heard.mockClear();
  setOnline(true, { reachesGoogle: false });
  await waitFor(() => expect(heard).toHaveBeenCalledWith(true));
  expect(heard).not.toHaveBeenCalledWith(false);

  setOnline(false);
  expect(heard).toHaveBeenLastCalledWith(false);
  expect(new Set(asked.mock.calls.map(([url]) => url))).toEqual(new Set([`${server.url}/health`]));
  stop();
  asked.mockRestore();
});
