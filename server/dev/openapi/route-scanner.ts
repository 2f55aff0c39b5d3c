import 'reflect-metadata';
import { DiscoveryService, ModulesContainer, NestFactory, Reflector } from '@nestjs/core';
import { FastifyAdapter } from '@nestjs/platform-fastify';
import {
  type OpenAPIObject,
  type OperationObject,
  type StandardSchemaConverter,
  SwaggerModule,
} from '@nestjs/swagger';
import type { Permission } from '@holgabun/contracts/identity/permissions';
import type { z } from 'zod';
import { AppModule } from '../../src/app.module.ts';
import {
  Access,
  type AccessLevel,
  RequiresPermission,
  Returns,
} from '../../src/platform/http/route-decorators.ts';
import { createDevelopmentConfig } from '../development-config.ts';
import { createStandIns } from '../stand-ins.ts';

const METHODS = ['get', 'post', 'put', 'patch', 'delete'] as const;

export interface ScannedRoute {
  method: string;
  /** With parameters written as `:id`. */
  path: string;
  operation: OperationObject;
  successStatus: number;
  accessLevel: AccessLevel;
  permission?: Permission;
  response?: z.ZodType | string;
}

// Preview mode builds the module graph without instantiating providers, so nothing connects.
const config = createDevelopmentConfig({ databaseUrl: '', mediaDirectory: '' });
const application = await NestFactory.create(
  AppModule.forRoot({ config, ...createStandIns() }),
  new FastifyAdapter(),
  { preview: true, logger: ['error'], abortOnError: false },
);
const controllers = new DiscoveryService(application.get(ModulesContainer)).getControllers();
const reflector = new Reflector();

function describeRoute(method: string, path: string, operation: OperationObject): ScannedRoute {
  const [tag, handlerName = ''] = String(operation.operationId).split('_');
  const controller = controllers.find(({ name }) => name === `${tag}Controller`)?.metatype;
  if (!controller?.prototype[handlerName]) {
    throw new Error(
      `no controller has operationId ${operation.operationId}; class names must be unique`,
    );
  }
  const targets = [controller.prototype[handlerName], controller];
  return {
    method: method.toUpperCase(),
    path: path.replace(/\{(\w+)\}/g, ':$1'),
    operation,
    successStatus: Number(Object.keys(operation.responses)[0]),
    accessLevel: reflector.getAllAndOverride(Access, targets) ?? 'user',
    permission: reflector.getAllAndOverride(RequiresPermission, targets),
    response: reflector.getAllAndOverride(Returns, targets),
  };
}

/** Each route's `operation` is the object inside `document`. */
export function scanRoutes(
  baseDocument: Omit<OpenAPIObject, 'paths'>,
  standardSchemaConverter: StandardSchemaConverter,
): { document: OpenAPIObject; routes: ScannedRoute[] } {
  const document = SwaggerModule.createDocument(application, baseDocument, {
    operationIdFactory: (controllerName, handlerName) =>
      `${controllerName.replace(/Controller$/, '')}_${handlerName}`,
    standardSchemaConverter,
  });
  const routes = Object.entries(document.paths).flatMap(([path, pathItem]) =>
    METHODS.flatMap((method) =>
      pathItem[method] ? describeRoute(method, path, pathItem[method]) : [],
    ),
  );
  return { document, routes };
}
