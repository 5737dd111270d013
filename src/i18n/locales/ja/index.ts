import type { en } from '../en';
import { account } from './account';
import { backup } from './backup';
import { common } from './common';
import { compare } from './compare';
import { garage } from './garage';
import { history } from './history';
import { importing } from './importing';
import { legal } from './legal';
import { logbook } from './logbook';
import { map } from './map';
import { progress } from './progress';
import { recording } from './recording';
import { session } from './session';
import { settings } from './settings';
import { setups } from './setups';
import { share } from './share';
import { sync } from './sync';
import { typedLaps } from './typedLaps';

export const ja: typeof en = {
  account,
  backup,
  common,
  compare,
  garage,
  history,
  importing,
  legal,
  logbook,
  map,
  progress,
  recording,
  session,
  settings,
  setups,
  share,
  sync,
  typedLaps,
};
