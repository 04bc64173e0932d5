import { ExpoRoot } from 'expo-router';
import type { ComponentProps, ReactNode } from 'react';
import { SessionProvider } from './data/session-provider';
import { DeviceContext, type Device } from './device/device';
import { ErrorReporting } from './modules/monitoring/error-reporting';
import { TextProvider } from './text/text-provider';
import { ColorsProvider } from './ui/colors-provider';

interface RootProps {
  device: Device;
  routes: ComponentProps<typeof ExpoRoot>['context'];
}

export function Root({ device, routes }: RootProps): ReactNode {
  return (
    <DeviceContext value={device}>
      <TextProvider locale={device.locale}>
        <SessionProvider>
          <device.keyboard.Provider>
            <ColorsProvider>
              <ExpoRoot context={routes} wrapper={ErrorReporting} />
            </ColorsProvider>
          </device.keyboard.Provider>
        </SessionProvider>
      </TextProvider>
    </DeviceContext>
  );
}
