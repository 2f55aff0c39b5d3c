import 'reflect-metadata';
import path from 'node:path';
import { RequestMethod, type Type } from '@nestjs/common';
import {
  HTTP_CODE_METADATA,
  METHOD_METADATA,
  MODULE_METADATA,
  PATH_METADATA,
  ROUTE_ARGS_METADATA,
} from '@nestjs/common/constants.js';
import { RouteParamtypes } from '@nestjs/common/enums/route-paramtypes.enum.js';
import { MetadataScanner, Reflector } from '@nestjs/core';
import type { z } from 'zod';
import { AppModule } from '../../src/app.module.ts';
import {
  AcceptsFile,
  Access,
  type AccessLevel,
  Returns,
} from '../../src/platform/http/route-decorators.ts';

export interface RouteDescription {
  method: string;
  /** With parameters written as `:id`. */
  path: string;
  controllerName: string;
  handlerName: string;
  accessLevel: AccessLevel;
  successStatus: number;
  acceptsFile: boolean;
  bodySchema?: z.ZodType;
  querySchema?: z.ZodType;
  parameterSchemas: Record<string, z.ZodType | undefined>;
  response?: z.ZodType | string;
}

interface RouteArgument {
  data?: string;
  schema?: z.ZodType;
}

const reflector = new Reflector();

function collectModules(module: Type, modules = new Set<Type>()): Set<Type> {
  if (!modules.has(module)) {
    modules.add(module);
    const importedModules: Type[] = reflector.get(MODULE_METADATA.IMPORTS, module) ?? [];
    importedModules.forEach((importedModule) => collectModules(importedModule, modules));
  }
  return modules;
}

function listArguments(
  controller: Type,
  handlerName: string,
  type: RouteParamtypes,
): RouteArgument[] {
  const argumentsByKey: Record<string, RouteArgument> =
    Reflect.getMetadata(ROUTE_ARGS_METADATA, controller, handlerName) ?? {};
  return Object.entries(argumentsByKey)
    .filter(([key]) => key.startsWith(`${type}:`))
    .map(([, argument]) => argument);
}

function describeRoute(controller: Type, handlerName: string): RouteDescription {
  const handler = controller.prototype[handlerName];
  const method: RequestMethod = reflector.get(METHOD_METADATA, handler);
  const pathSegments: string[] = reflector.getAll(PATH_METADATA, [controller, handler]);
  const parameters = listArguments(controller, handlerName, RouteParamtypes.PARAM);
  return {
    method: RequestMethod[method],
    path: path.posix.resolve(path.posix.join('/', ...pathSegments)),
    controllerName: controller.name,
    handlerName,
    accessLevel: reflector.getAllAndOverride(Access, [handler, controller]) ?? 'user',
    successStatus:
      reflector.get(HTTP_CODE_METADATA, handler) ?? (method === RequestMethod.POST ? 201 : 200),
    acceptsFile: Reflect.hasMetadata(AcceptsFile.KEY, handler),
    bodySchema: listArguments(controller, handlerName, RouteParamtypes.BODY)[0]?.schema,
    querySchema: listArguments(controller, handlerName, RouteParamtypes.QUERY)[0]?.schema,
    parameterSchemas: Object.fromEntries(parameters.map(({ data, schema }) => [data, schema])),
    response: reflector.get(Returns, handler),
  };
}

/** Reads every route from the controllers' decorators, without starting the application. */
export function listRoutes(): RouteDescription[] {
  const controllers = [...collectModules(AppModule)].flatMap(
    (module): Type[] => reflector.get(MODULE_METADATA.CONTROLLERS, module) ?? [],
  );
  const routes = controllers.flatMap((controller) =>
    new MetadataScanner()
      .getAllMethodNames(controller.prototype)
      .filter((name) => Reflect.hasMetadata(METHOD_METADATA, controller.prototype[name]))
      .map((name) => describeRoute(controller, name)),
  );
  return routes.sort((first, second) => first.path.localeCompare(second.path, 'en'));
}
