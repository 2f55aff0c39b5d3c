import './global.css';
import { registerRootComponent } from 'expo';
import { App } from './src/application';
import { NATIVE_DEVICE_SERVICES } from './src/services/device/device-services';

registerRootComponent(() => <App deviceServices={NATIVE_DEVICE_SERVICES} />);
