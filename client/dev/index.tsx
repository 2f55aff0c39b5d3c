import './global.css';
import { registerRootComponent } from 'expo';
import { App } from '../src/application';
import { PREVIEW_DEVICE_SERVICES } from './stand-ins/device-services';
import { applyStoredFontScale } from './stand-ins/font-scale';
import { registerFonts } from './stand-ins/fonts';

registerFonts();
applyStoredFontScale();
registerRootComponent(() => <App deviceServices={PREVIEW_DEVICE_SERVICES} />);
