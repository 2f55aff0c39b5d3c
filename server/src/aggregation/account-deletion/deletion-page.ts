import { readFileSync } from 'node:fs';
import type { Company } from '@holgabun/contracts/common/company';
import Mustache from 'mustache';
import { toHashSource } from '../../platform/http/hash-source.ts';
import { buildPageStyle } from '../../platform/http/page-style.ts';
import type { Language } from '../../platform/http/request-language.ts';
import { PAGE_TEXTS } from './deletion-page-texts.ts';

const ASSET_DIRECTORY_URL = new URL('../../../assets/account-deletion/', import.meta.url);

function readAsset(fileName: string): string {
  return readFileSync(new URL(fileName, ASSET_DIRECTORY_URL), 'utf8');
}

const TEMPLATE = readAsset('page.mustache');
const SCRIPT = readAsset('page.js');
const STYLE = buildPageStyle(readAsset('page.css'));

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
