import { CreatePlaces1790000000001 } from './001-places';
import { CreateUsers1790000000002 } from './002-users';
import { CreatePlans1790000000003 } from './003-plans';
import { CreateClimbs1790000000004 } from './004-climbs';
import { CreateLive1790000000005 } from './005-live';
import { CreateRecords1790000000006 } from './006-records';
import { CreatePurchases1790000000007 } from './007-purchases';

/** TypeORM orders migrations by the timestamp that ends each class name. */
export const MIGRATIONS = [
  CreatePlaces1790000000001,
  CreateUsers1790000000002,
  CreatePlans1790000000003,
  CreateClimbs1790000000004,
  CreateLive1790000000005,
  CreateRecords1790000000006,
  CreatePurchases1790000000007,
];
