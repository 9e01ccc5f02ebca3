import { advice } from './advice';
import { caption } from './caption';
import { common } from './common';
import { forecast } from './forecast';
import { format } from './format';
import { notifications } from './notifications';
import { onboarding } from './onboarding';
import { places } from './places';
import { plus } from './plus';
import { scenes } from './scenes';
import { search } from './search';
import { settings } from './settings';
import { tips } from './tips';
import { today } from './today';
import { wallpaper } from './wallpaper';
import { weather } from './weather';
import { widget } from './widget';

export const es = {
  advice,
  caption,
  common,
  forecast,
  format,
  notifications,
  onboarding,
  places,
  plus,
  scenes,
  search,
  settings,
  tips,
  today,
  wallpaper,
  weather,
  widget,
};
