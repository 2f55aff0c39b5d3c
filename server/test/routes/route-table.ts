import { listRoutes } from '../../dev/openapi/list-routes.ts';

export const ROUTES_BY_NAME = new Map(
  listRoutes().map((route) => [`${route.method} ${route.path}`, route]),
);

const caseModules = import.meta.glob('./cases/*.ts', { eager: true });

export const ROUTE_CASES = Object.values(caseModules)
  .flatMap((caseModule) => Object.values(caseModule).flat())
  .map((routeCase) => ({ ...routeCase, route: ROUTES_BY_NAME.get(routeCase.name) }));
