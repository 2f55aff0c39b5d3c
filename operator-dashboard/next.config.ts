import type { NextConfig } from 'next';
import { PHASE_DEVELOPMENT_SERVER } from 'next/constants.js';

/** The operator routes, and the route of signed photo URLs. */
const API_PATH_PREFIXES = ['operator', 'photos'];

const SHARED_CONFIG: NextConfig = {
  basePath: '/dashboard',
  trailingSlash: true,
  // Keeps `next dev` from writing AGENTS.md into the workspace.
  agentRules: false,
  experimental: { agentUpgrade: false, optimizePackageImports: ['radix-ui'] },
  // `npm run typecheck` checks the types.
  typescript: { ignoreBuildErrors: true },
};

/** In production the API serves the export. In development Next.js proxies to the API instead. */
export default function createConfig(phase: string): NextConfig {
  if (phase !== PHASE_DEVELOPMENT_SERVER) {
    return {
      ...SHARED_CONFIG,
      output: 'export',
      // The export contains neither source maps nor the server bundle that prerenders it.
      experimental: {
        ...SHARED_CONFIG.experimental,
        turbopackSourceMaps: false,
        turbopackInputSourceMaps: false,
        turbopackMinify: { server: false, client: true },
        turbopackFileSystemCacheForBuild: false,
      },
    };
  }
  const apiUrl = process.env.API_URL || 'http://127.0.0.1:3000';
  return {
    ...SHARED_CONFIG,
    // Otherwise each API request would be redirected to a path with a trailing slash.
    skipTrailingSlashRedirect: true,
    // The indicator would cover the end of the sidebar.
    devIndicators: false,
    // The proxy's defaults would cut off a 20 MB import.
    experimental: {
      ...SHARED_CONFIG.experimental,
      proxyClientMaxBodySize: '25mb',
      proxyTimeout: 120_000,
    },
    redirects: async () => [
      { source: '/', destination: '/dashboard/', basePath: false, permanent: false },
    ],
    rewrites: async () =>
      API_PATH_PREFIXES.map((prefix) => ({
        source: `/${prefix}/:path*`,
        destination: `${apiUrl}/${prefix}/:path*`,
        basePath: false,
      })),
  };
}
