import { errorResponseSchema } from '@holgabun/contracts/common/errors';
import { DocumentBuilder } from '@nestjs/swagger';
import { z } from 'zod';
import { JsonSchemaConverter } from './json-schemas.ts';
import { scanRoutes } from './route-scanner.ts';

const SECURITY_BY_ACCESS_LEVEL = {
  public: [],
  user: [{ bearerToken: [] }],
  operator: [{ operatorCookie: [] }],
};

const BASE_DOCUMENT = new DocumentBuilder()
  .setOpenAPIVersion('3.1.0')
  .setTitle('Holgabun API')
  .setVersion('1.1.0')
  .setDescription(
    'A create request may carry an Idempotency-Key header; a repeat with the same body returns the first result.',
  )
  .addSecurity('bearerToken', { type: 'http', scheme: 'bearer' })
  .addSecurity('operatorCookie', { type: 'apiKey', in: 'cookie', name: 'operator_session' })
  .build();

export function buildOpenApiDocument(): object {
  const converter = new JsonSchemaConverter();

  function buildContent(body: z.ZodType | string): object {
    return typeof body === 'string'
      ? { [body]: {} }
      : { 'application/json': { schema: converter.convertSchema(body) } };
  }

  const { document, routes } = scanRoutes(BASE_DOCUMENT, (schema) =>
    schema instanceof z.ZodType ? { schema: converter.expandSchema(schema) } : undefined,
  );
  for (const { operation, accessLevel, permission, successStatus, response } of routes) {
    Object.assign(operation, {
      security: SECURITY_BY_ACCESS_LEVEL[accessLevel],
      'x-permission': permission,
      responses: {
        [successStatus]: { description: 'Success', content: response && buildContent(response) },
        default: { $ref: '#/components/responses/Error' },
      },
    });
  }
  const responses = { Error: { description: 'Error', content: buildContent(errorResponseSchema) } };
  return {
    ...document,
    components: { ...document.components, responses, schemas: converter.components },
  };
}
