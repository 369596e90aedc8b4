import { activity, baseline, welcome } from './activity';
import { common } from './common';
import { finish } from './finish';
import { runner } from './runner';
import { today } from './today';
import { widget } from './widget';

export const en = {
  activity,
  baseline,
  common,
  finish,
  runner,
  today,
  welcome,
  widget,
};
