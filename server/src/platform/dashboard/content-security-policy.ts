import { toHashSource } from '../http/hash-source.ts';

const INLINE_SCRIPT_PATTERN = /<script[^>]*>(.*?)<\/script>/gs;

/** A static page cannot carry a nonce, so the policy lists the hash of each of its inline scripts. */
export function createContentSecurityPolicy(html: string): string {
  const inlineScripts = Array.from(
    html.matchAll(INLINE_SCRIPT_PATTERN),
    ([, script = '']) => script,
  );
  const scriptSources = ["'self'", ...inlineScripts.filter(Boolean).map(toHashSource)];
  return [
    "default-src 'none'",
    `script-src ${scriptSources.join(' ')}`,
    // Radix and the toasts insert style elements at run time.
    "style-src 'self' 'unsafe-inline'",
    "img-src 'self'",
    "font-src 'self'",
    "connect-src 'self'",
    "base-uri 'none'",
    "form-action 'none'",
    "frame-ancestors 'none'",
  ].join('; ');
}
