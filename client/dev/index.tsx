import './global.css';
import { registerRootComponent } from 'expo';
import { App } from '../src/application';
import { PREVIEW_DEVICE_SERVICES } from './stand-ins/device-services';
import { registerFonts } from './stand-ins/fonts';

registerFonts();
registerRootComponent(() => <App deviceServices={PREVIEW_DEVICE_SERVICES} />);
