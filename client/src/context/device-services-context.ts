import { createContext, use } from 'react';
import type { DeviceServices } from '../services/device/device-services';

export const DeviceServicesContext = createContext<DeviceServices | null>(null);

export function useDeviceServices(): DeviceServices {
  const deviceServices = use(DeviceServicesContext);
  if (!deviceServices) {
    throw new Error('useDeviceServices must be called inside DeviceServicesContext');
  }
  return deviceServices;
}
