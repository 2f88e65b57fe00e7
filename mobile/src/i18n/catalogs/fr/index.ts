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
 * Model-written. U+00A0 precedes `:`, `?` and `%`, and pads guillemets. An abbreviated month ends
 * in a period, so no sentence ends with a date that can omit its year.
 */
export const fr: Catalog = {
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
