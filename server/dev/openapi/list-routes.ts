import { DocumentBuilder } from '@nestjs/swagger';
import { z } from 'zod';
import { type ScannedRoute, scanRoutes } from './route-scanner.ts';

const PLACEHOLDER_PATTERN = /zod-schema-(?<index>\d+)/;

export interface RouteDescription extends ScannedRoute {
  acceptsFile: boolean;
  bodySchema?: z.ZodType;
  querySchema?: z.ZodType;
}

/** Lists every route with its zod schemas, which the scanned document refers to by placeholder. */
export function listRoutes(): RouteDescription[] {
  const schemas: unknown[] = [];
  const { routes } = scanRoutes(new DocumentBuilder().build(), (schema) => {
    const placeholder = `zod-schema-${schemas.length}`;
    schemas.push(schema);
    return { schema: { type: 'object', properties: { [placeholder]: { type: 'string' } } } };
  });

  function findSchema(documentPart: object = {}): z.ZodType | undefined {
    const index = PLACEHOLDER_PATTERN.exec(JSON.stringify(documentPart))?.groups?.index;
    const schema = schemas[Number(index)];
    return schema instanceof z.ZodType ? schema : undefined;
  }

  return routes.map((route) => {
    const { requestBody = { content: {} }, parameters } = route.operation;
    return {
      ...route,
      acceptsFile: 'content' in requestBody && 'multipart/form-data' in requestBody.content,
      bodySchema: findSchema(requestBody),
      querySchema: findSchema(
        parameters?.find((parameter) => 'in' in parameter && parameter.in === 'query'),
      ),
    };
  });
}
