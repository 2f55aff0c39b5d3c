import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { checkApiHealth } from './client';

const HEALTH_CHECK_INTERVAL_MS = 5000;

/**
 * Tells react-query when the app is in the foreground and when it is online. Online means that the
 * phone has a network and the API responds. Returns a function that stops the monitoring.
 */
export function monitorConnectivity(): () => void {
  const unsubscribeFromNetwork = NetInfo.addEventListener(({ isConnected }) => {
    onlineManager.setOnline(isConnected !== false);
  });
  const appStateSubscription = AppState.addEventListener('change', (status) => {
    focusManager.setFocused(status === 'active');
  });
  const healthCheckTimer = setInterval(() => {
    if (!onlineManager.isOnline() && focusManager.isFocused()) {
      void checkApiHealth();
    }
  }, HEALTH_CHECK_INTERVAL_MS);

  return () => {
    unsubscribeFromNetwork();
    appStateSubscription.remove();
    clearInterval(healthCheckTimer);
  };
}

// NetInfo would otherwise poll a third-party address to test the connection.
NetInfo.configure({ reachabilityShouldRun: () => false });
