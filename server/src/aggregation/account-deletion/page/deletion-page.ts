import { readFileSync } from 'node:fs';
import type { Company } from '@holgabun/contracts/common/company';
import {
  type ColorPalette,
  DARK_COLORS,
  LIGHT_COLORS,
  toCssVariables,
} from '@holgabun/contracts/common/design-tokens';
import Mustache from 'mustache';
import { toHashSource } from '../../../platform/http/hash-source.ts';
import type { Language } from '../../../platform/http/request-language.ts';
import { PAGE_TEXTS } from './page-texts.ts';

const ASSET_DIRECTORY_URL = new URL('../../../../assets/account-deletion/', import.meta.url);

function readAsset(fileName: string): string {
  return readFileSync(new URL(fileName, ASSET_DIRECTORY_URL), 'utf8');
}

function toRootRule(palette: ColorPalette): string {
  const declarations = Object.entries(toCssVariables(palette)).map(
    ([name, color]) => `${name}: ${color};`,
  );
  return `:root { ${declarations.join(' ')} }`;
}

const TEMPLATE = readAsset('page.mustache');
const SCRIPT = readAsset('page.js');
const STYLE = [
  toRootRule(LIGHT_COLORS),
  `@media (prefers-color-scheme: dark) { ${toRootRule(DARK_COLORS)} }`,
  readAsset('page.css'),
].join('\n');

export const PAGE_SECURITY_POLICY = [
  "default-src 'none'",
  `script-src ${toHashSource(SCRIPT)}`,
  `style-src ${toHashSource(STYLE)}`,
  "img-src 'self'",
  "connect-src 'self'",
  "base-uri 'none'",
  "form-action 'none'",
  "frame-ancestors 'none'",
].join('; ');

export function renderDeletionPage(language: Language, company: Company): string {
  const { errors, ...texts } = PAGE_TEXTS[language];
  return Mustache.render(TEMPLATE, {
    ...texts,
    language,
    company,
    errorsJson: JSON.stringify(errors),
    style: STYLE,
    script: SCRIPT,
  });
}
