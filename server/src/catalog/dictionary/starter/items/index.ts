import { APPLIANCES_ITEMS } from './appliances.ts';
import { BATHROOM_ITEMS } from './bathroom.ts';
import { BEDROOM_ITEMS } from './bedroom.ts';
import { CHILDREN_ITEMS } from './children.ts';
import { CLOTHING_ITEMS } from './clothing.ts';
import { ELECTRONICS_ITEMS } from './electronics.ts';
import { FOOD_ITEMS } from './food.ts';
import { GARDEN_AND_PETS_ITEMS } from './garden-and-pets.ts';
import { HEALTH_ITEMS } from './health.ts';
import type { ItemGroup } from './item-group.ts';
import { KITCHEN_ITEMS } from './kitchen.ts';
import { LIVING_ROOM_ITEMS } from './living-room.ts';
import { PACKAGING_ITEMS } from './packaging.ts';
import { REPAIRS_AND_CAR_ITEMS } from './repairs-and-car.ts';
import { SEASONINGS_AND_DRINKS_ITEMS } from './seasonings-and-drinks.ts';
import { SPORTS_AND_HOBBIES_ITEMS } from './sports-and-hobbies.ts';
import { STUDY_ITEMS } from './study.ts';
import { UTILITY_ROOM_ITEMS } from './utility-room.ts';

export const ITEM_GROUPS: ItemGroup[] = [
  ...LIVING_ROOM_ITEMS,
  ...BEDROOM_ITEMS,
  ...CLOTHING_ITEMS,
  ...KITCHEN_ITEMS,
  ...APPLIANCES_ITEMS,
  ...ELECTRONICS_ITEMS,
  ...STUDY_ITEMS,
  ...BATHROOM_ITEMS,
  ...HEALTH_ITEMS,
  ...UTILITY_ROOM_ITEMS,
  ...GARDEN_AND_PETS_ITEMS,
  ...CHILDREN_ITEMS,
  ...SPORTS_AND_HOBBIES_ITEMS,
  ...REPAIRS_AND_CAR_ITEMS,
  ...PACKAGING_ITEMS,
  ...FOOD_ITEMS,
  ...SEASONINGS_AND_DRINKS_ITEMS,
];
