import { activity, baseline, welcome } from './activity';
import { common } from './common';
import { finish } from './finish';
import { notifications } from './notifications';
import { runner } from './runner';
import { today } from './today';
import { widget } from './widget';

export const en = {
  activity,
  baseline,
  common,
  finish,
  notifications,
  runner,
  today,
  welcome,
  widget,
};
