import { createParamDecorator, type ExecutionContext } from '@nestjs/common';
import type { FastifyRequest } from 'fastify';
import Negotiator from 'negotiator';

export type Language = 'ko' | 'en';

/** The language that `Accept-Language` prefers. It is Korean unless the header asks for English. */
export function getRequestLanguage(request: FastifyRequest): Language {
  const preferredTags = new Negotiator(request).languages().map((tag) => tag.toLowerCase());
  const supportedTag = preferredTags.find((tag) => /^(ko|en)\b/.test(tag));
  return supportedTag?.startsWith('en') ? 'en' : 'ko';
}

export const RequestLanguage = createParamDecorator((_data: unknown, context: ExecutionContext) =>
  getRequestLanguage(context.switchToHttp().getRequest<FastifyRequest>()),
);
