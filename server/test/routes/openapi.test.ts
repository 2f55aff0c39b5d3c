import { expect, it } from 'vitest';
import committedDocument from '../../../docs/openapi.json';
import { buildOpenApiDocument } from '../../dev/openapi/build-document.ts';

it('keeps docs/openapi.json equal to the output of `npm run openapi -w server`', () => {
  expect(buildOpenApiDocument()).toEqual(committedDocument);
});
