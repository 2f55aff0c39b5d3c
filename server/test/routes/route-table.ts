import { listRoutes } from '../../dev/openapi/list-routes.ts';
import { ACCOUNT_CASES } from './cases/accounts.ts';
import { CARRY_OUT_CASES } from './cases/carry-out.ts';
import { CLOTHES_CASES } from './cases/clothes.ts';
import { CONSTRUCTION_CASES } from './cases/construction.ts';
import { DICTIONARY_CASES } from './cases/dictionary.ts';
import { DONATION_CASES } from './cases/donations.ts';
import { FEE_CASES } from './cases/fees.ts';
import { OPERATOR_CASES } from './cases/operators.ts';
import { ORDER_CASES } from './cases/orders.ts';
import { PARTNER_CASES } from './cases/partners.ts';
import { SALE_CASES } from './cases/sales.ts';
import { SHARE_CASES } from './cases/share.ts';

export const ROUTES_BY_NAME = new Map(
  listRoutes().map((route) => [`${route.method} ${route.path}`, route]),
);

export const ROUTE_CASES = [
  ...ACCOUNT_CASES,
  ...CARRY_OUT_CASES,
  ...CLOTHES_CASES,
  ...CONSTRUCTION_CASES,
  ...DICTIONARY_CASES,
  ...DONATION_CASES,
  ...FEE_CASES,
  ...OPERATOR_CASES,
  ...ORDER_CASES,
  ...PARTNER_CASES,
  ...SALE_CASES,
  ...SHARE_CASES,
].map((routeCase) => ({ ...routeCase, route: ROUTES_BY_NAME.get(routeCase.name) }));
