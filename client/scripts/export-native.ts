import { execFileSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const PLATFORMS = ['android', 'ios'];
const MAX_BUNDLE_SIZE_MB = 8;
const CLIENT_DIRECTORY = path.resolve(__dirname, '..');
const OUTPUT_DIRECTORY = path.join(CLIENT_DIRECTORY, 'dist');

function exportBundles(): void {
  const expoArguments = [
    'export',
    '--source-maps',
    ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
  ];
  // The Hermes compiler has no build for Linux on Arm.
  if (process.platform === 'linux' && process.arch === 'arm64') {
    expoArguments.push('--no-bytecode');
  }
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...expoArguments], {
    cwd: CLIENT_DIRECTORY,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: 'inherit',
  });
}

function checkBundle(platform: string): void {
  const metadata = JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, 'metadata.json'), 'utf8'));
  const bundlePath = path.join(OUTPUT_DIRECTORY, metadata.fileMetadata[platform].bundle);
  const sources: string[] = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')).sources;
  // Metro names each source by its path from the repository root.
  if (!sources.includes('/client/index.tsx')) {
    throw new Error(`the ${platform} source map must list /client/index.tsx`);
  }
  const developmentSources = sources.filter((source) =>
    /^\/((client|server)\/)?(dev|test)\//.test(source),
  );
  if (developmentSources.length > 0) {
    throw new Error(
      `the ${platform} bundle contains development files: ${developmentSources.join(', ')}`,
    );
  }
  // Inter is linked by the native build, so the icon set is the only font that a bundle needs.
  const fonts = sources.filter((source) => /\.[ot]tf$/.test(source));
  if (fonts.length !== 1) {
    throw new Error(`the ${platform} bundle must contain 1 font, received [${fonts.join(', ')}]`);
  }
  const sizeMb = statSync(bundlePath).size / 1e6;
  if (sizeMb >= MAX_BUNDLE_SIZE_MB) {
    throw new Error(
      `the ${platform} bundle must be under ${MAX_BUNDLE_SIZE_MB} MB, received ${sizeMb}`,
    );
  }
  console.log(
    `${platform}: ${sizeMb.toFixed(1)} MB, ${sources.length} modules, none from dev/ or test/`,
  );
}

exportBundles();
PLATFORMS.forEach(checkBundle);
