import { HttpStatus } from '@nestjs/common';
import type { FastifyReply, FastifyRequest } from 'fastify';
import Negotiator from 'negotiator';
import { toHashSource } from './hash-source.ts';
import { getRequestLanguage } from './request-language.ts';

const SIGNED_URL_PATTERN = /[?&](expires|signature)=/;

const EXPIRED_TEXTS = {
  ko: {
    title: '링크가 만료됐어요',
    message:
      '개인정보를 지키기 위해 링크는 잠시 동안만 열려요. 홀가분으로 돌아가 다시 열어 주세요.',
  },
  en: {
    title: 'This link has expired',
    message:
      'To protect your privacy, links work only for a while. Go back to Holgabun and open it again.',
  },
};
const FAILURE_TEXTS = {
  ko: { title: '지금은 열 수 없어요', message: '잠시 후 홀가분에서 다시 열어 주세요.' },
  en: { title: 'This can’t be opened right now', message: 'Try again from Holgabun in a moment.' },
};

const PAGE_STYLE =
  ':root{color-scheme:light dark}h1{font-size:22px}' +
  'body{max-width:26rem;margin:25vh auto 0;padding:0 20px;' +
  'font:16px/1.6 system-ui,sans-serif;text-align:center;word-break:keep-all}';
const PAGE_SECURITY_POLICY = `default-src 'none'; style-src ${toHashSource(PAGE_STYLE)}; frame-ancestors 'none'`;

/** True when a browser navigates to a URL of `UrlSigner`, where a person reads the response. */
export function isSignedLinkNavigation(request: FastifyRequest): boolean {
  return (
    SIGNED_URL_PATTERN.test(request.url) &&
    new Negotiator(request).mediaType(['application/json', 'text/html']) === 'text/html'
  );
}

export function sendLinkErrorPage(reply: FastifyReply, status: HttpStatus): void {
  const language = getRequestLanguage(reply.request);
  const texts = status === HttpStatus.NOT_FOUND ? EXPIRED_TEXTS : FAILURE_TEXTS;
  const { title, message } = texts[language];
  const page = `<!doctype html>
<html lang="${language}">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${title}</title>
<style>${PAGE_STYLE}</style>
<main><h1>${title}</h1><p>${message}</p></main>
</html>`;
  void reply
    .status(status)
    .type('text/html; charset=utf-8')
    .header('content-security-policy', PAGE_SECURITY_POLICY)
    .send(page);
}
