import type { Catalog } from '../catalog';
import { account } from './account';
import { calendar } from './calendar';
import { charts } from './charts';
import { checkIn } from './checkIn';
import { coach } from './coach';
import { common } from './common';
import { compounds } from './compounds';
import { dataExport } from './dataExport';
import { dataImport } from './dataImport';
import { doseLog } from './doseLog';
import { forms } from './forms';
import { history } from './history';
import { home } from './home';
import { insights } from './insights';
import { legal } from './legal';
import { levels } from './levels';
import { lock } from './lock';
import { onboarding } from './onboarding';
import { paywall } from './paywall';
import { protocolEditor } from './protocolEditor';
import { protocols } from './protocols';
import { reminders } from './reminders';
import { report } from './report';
import { schedule } from './schedule';
import { settings } from './settings';
import { shell } from './shell';
import { sites } from './sites';
import { supplies } from './supplies';
import { sync } from './sync';
import { weight } from './weight';
import { workouts } from './workouts';

/**
 * Model-written. No article directly precedes a date placeholder, because the article elides
 * before days 1, 8 and 11.
 */
export const it: Catalog = {
  account,
  calendar,
  charts,
  checkIn,
  coach,
  common,
  compounds,
  dataExport,
  dataImport,
  doseLog,
  forms,
  history,
  home,
  insights,
  legal,
  levels,
  lock,
  onboarding,
  paywall,
  protocolEditor,
  protocols,
  reminders,
  report,
  schedule,
  settings,
  shell,
  sites,
  supplies,
  sync,
  weight,
  workouts,
};
