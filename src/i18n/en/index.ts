import { activity, baseline, welcome } from './activity';
import { backup } from './backup';
import { common } from './common';
import { finish } from './finish';
import { history } from './history';
import { notifications } from './notifications';
import { plan } from './plan';
import { runner } from './runner';
import { settings } from './settings';
import { share } from './share';
import { today } from './today';
import { widget } from './widget';

export const en = {
  activity,
  backup,
  baseline,
  common,
  finish,
  history,
  notifications,
  plan,
  runner,
  settings,
  share,
  today,
  welcome,
  widget,
};
