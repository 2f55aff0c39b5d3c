import { BULKY_METHODS } from './bulky.ts';
import { COLLECTION_POINT_METHODS } from './collection-points.ts';
import { ELECTRONIC_METHODS } from './electronic.ts';
import { FOOD_METHODS } from './food.ts';
import { GENERAL_METHODS } from './general.ts';
import { HAZARDOUS_METHODS } from './hazardous.ts';
import { NON_COMBUSTIBLE_METHODS } from './non-combustible.ts';
import { RECYCLABLE_METHODS } from './recyclable.ts';

export const METHODS = {
  ...BULKY_METHODS,
  ...COLLECTION_POINT_METHODS,
  ...ELECTRONIC_METHODS,
  ...FOOD_METHODS,
  ...GENERAL_METHODS,
  ...HAZARDOUS_METHODS,
  ...NON_COMBUSTIBLE_METHODS,
  ...RECYCLABLE_METHODS,
};

export type MethodKey = keyof typeof METHODS;
