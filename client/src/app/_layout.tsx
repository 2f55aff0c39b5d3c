export { CrashScreen as ErrorBoundary } from '../screens/root/crash-screen';
export { RootLayout as default } from '../screens/root/root-layout';

// Puts the tabs under a screen that a link opens, so that Android's back button leads to Home.
export const unstable_settings = { anchor: '(tabs)' };
