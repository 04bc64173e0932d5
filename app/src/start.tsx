import { registerRootComponent } from 'expo';
import type { Device } from './device/device';
import { Root } from './root';

export function start(device: Device): void {
  const routes = require.context('./app');
  registerRootComponent(() => <Root device={device} routes={routes} />);
}
