import { ExpoRoot } from 'expo-router';
import type { ReactNode } from 'react';
import { DeviceServicesContext } from './context/device-services-context';
import type { DeviceServices } from './services/device/device-services';

const routes = require.context('./app');

export function App({ deviceServices }: { deviceServices: DeviceServices }): ReactNode {
  return (
    <DeviceServicesContext value={deviceServices}>
      <ExpoRoot context={routes} />
    </DeviceServicesContext>
  );
}
