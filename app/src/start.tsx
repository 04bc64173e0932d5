import { registerRootComponent } from 'expo';
import { SplashScreen } from 'expo-router';
import type { Device } from './device/device';
import { Root } from './root';

export function start(device: Device): void {
  // The root layout hides it, once it is known who is signed in.
  void SplashScreen.preventAutoHideAsync();
  const routes = require.context('./app');
  registerRootComponent(() => <Root device={device} routes={routes} />);
}
