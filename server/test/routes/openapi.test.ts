import { expect, it } from 'vitest';
import committedDocument from '../../../docs/openapi.json';
import { buildOpenApiDocument } from '../../dev/openapi/build-document.ts';
import { listRoutes } from '../../dev/openapi/list-routes.ts';

it('keeps docs/openapi.json equal to the output of `npm run openapi -w server`', () => {
  expect(buildOpenApiDocument()).toEqual(committedDocument);
});

it('gives each route a summary', () => {
  expect(listRoutes().filter(({ operation }) => !operation.summary)).toEqual([]);
});
