import { auth } from './en/auth';
import { climb } from './en/climb';
import { common } from './en/common';
import { device } from './en/device';
import { downloads } from './en/downloads';
import { map } from './en/map';
import { notice } from './en/notice';
import { plan } from './en/plan';
import { purchases } from './en/purchases';
import { record } from './en/record';
import { routeEditor } from './en/routeEditor';
import { settings } from './en/settings';
import { sharing } from './en/sharing';
import { watch } from './en/watch';
import { weather } from './en/weather';

export const en = {
  auth,
  climb,
  common,
  device,
  downloads,
  map,
  notice,
  plan,
  purchases,
  record,
  routeEditor,
  settings,
  sharing,
  watch,
  weather,
};
