import { execFileSync } from 'node:child_process';
import path from 'node:path';
import { Platform } from 'react-native';

/** Returns the CSS that NativeWind's Metro plugin generates for the current platform. */
export function compileStyles() {
  return execFileSync(
    process.execPath,
    [require.resolve('tailwindcss/lib/cli'), '--input', 'global.css'],
    {
      cwd: path.resolve(__dirname, '../..'),
      env: { ...process.env, NATIVEWIND_OS: Platform.OS },
      encoding: 'utf8',
      stdio: 'pipe',
    },
  );
}
