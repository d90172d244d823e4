import { auth } from './ja/auth';
import { climb } from './ja/climb';
import { common } from './ja/common';
import { device } from './ja/device';
import { downloads } from './ja/downloads';
import { map } from './ja/map';
import { notice } from './ja/notice';
import { plan } from './ja/plan';
import { purchases } from './ja/purchases';
import { record } from './ja/record';
import { routeEditor } from './ja/routeEditor';
import { settings } from './ja/settings';
import { sharing } from './ja/sharing';
import { watch } from './ja/watch';
import { weather } from './ja/weather';

export const ja = {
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
