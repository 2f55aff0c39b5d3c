import { errorResponseSchema } from '@holgabun/contracts/common/errors';
import { z } from 'zod';
import { JsonSchemaConverter } from './json-schemas.ts';
import { listRoutes, type RouteDescription } from './list-routes.ts';

const SECURITY_BY_ACCESS_LEVEL = {
  public: [],
  user: [{ bearerToken: [] }],
  operator: [{ operatorCookie: [] }],
};
const FILE_BODY_SCHEMA = {
  type: 'object',
  required: ['file'],
  properties: { file: { type: 'string', contentMediaType: 'application/octet-stream' } },
};

const converter = new JsonSchemaConverter();

function buildParameters({ parameterSchemas, querySchema }: RouteDescription): object[] {
  const { properties = {}, required = [] } = querySchema ? converter.expandSchema(querySchema) : {};
  return [
    ...Object.entries(parameterSchemas).map(([name, schema]) => ({
      name,
      in: 'path',
      required: true,
      schema: converter.convertSchema(schema ?? z.string()),
    })),
    ...Object.entries(properties).map(([name, schema]) => ({
      name,
      in: 'query',
      required: required.includes(name),
      schema,
    })),
  ];
}

function buildContent(body: z.ZodType | string): object {
  return typeof body === 'string'
    ? { [body]: {} }
    : { 'application/json': { schema: converter.convertSchema(body) } };
}

function buildRequestBody({ acceptsFile, bodySchema }: RouteDescription): object | undefined {
  if (acceptsFile) {
    return { required: true, content: { 'multipart/form-data': { schema: FILE_BODY_SCHEMA } } };
  }
  return bodySchema && { required: true, content: buildContent(bodySchema) };
}

function buildOperation(route: RouteDescription): object {
  const tag = route.controllerName.replace(/Controller$/, '');
  return {
    operationId: `${tag}_${route.handlerName}`,
    tags: [tag],
    security: SECURITY_BY_ACCESS_LEVEL[route.accessLevel],
    parameters: buildParameters(route),
    requestBody: buildRequestBody(route),
    responses: {
      [route.successStatus]: {
        description: 'Success',
        content: route.response && buildContent(route.response),
      },
      default: { $ref: '#/components/responses/Error' },
    },
  };
}

export function buildOpenApiDocument(): object {
  const paths: Record<string, object> = {};
  for (const route of listRoutes()) {
    const path = route.path.replace(/:(\w+)/g, '{$1}');
    paths[path] = { ...paths[path], [route.method.toLowerCase()]: buildOperation(route) };
  }
  return {
    openapi: '3.1.0',
    info: {
      title: 'Holgabun API',
      version: '1.0.0',
      description:
        'A create request may carry an Idempotency-Key header; a repeat returns the first result.',
    },
    paths,
    components: {
      responses: { Error: { description: 'Error', content: buildContent(errorResponseSchema) } },
      schemas: converter.components,
      securitySchemes: {
        bearerToken: { type: 'http', scheme: 'bearer' },
        operatorCookie: { type: 'apiKey', in: 'cookie', name: 'operator_session' },
      },
    },
  };
}
