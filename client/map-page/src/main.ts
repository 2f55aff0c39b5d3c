import type { MapCommand, MapEvent } from '../../src/screens/addresses/map-messages';
import { parseMapData } from './map-data';
import { PinMap } from './pin-map';

declare const ReactNativeWebView: { postMessage(message: string): void };

let pinMap: PinMap | undefined;

function sendEvent(event: MapEvent): void {
  ReactNativeWebView.postMessage(JSON.stringify(event));
}

function handleMessage(event: MessageEvent<string>): void {
  const command: MapCommand = JSON.parse(event.data);
  if (command.type === 'load') {
    pinMap ??= new PinMap(parseMapData(command.topologyJson), command.point, (pin) =>
      sendEvent({ type: 'pin', pin }),
    );
  } else {
    pinMap?.setAppearance(command.appearance);
  }
}

// iOS dispatches the app's messages on the window and Android on the document. Capturing gets both.
window.addEventListener('message', handleMessage, { capture: true });
sendEvent({ type: 'ready' });
