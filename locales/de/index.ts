import type { en } from '../en';
import { attachments } from './attachments';
import { auth } from './auth';
import { calendar } from './calendar';
import { calendarExchange } from './calendarExchange';
import { chat } from './chat';
import { classes } from './classes';
import { classSettings } from './classSettings';
import { common } from './common';
import { grades } from './grades';
import { holidays } from './holidays';
import { legal } from './legal';
import { letters } from './letters';
import { nextcloud } from './nextcloud';
import { notes } from './notes';
import { notifications } from './notifications';
import { overview } from './overview';
import { reminders } from './reminders';
import { settings } from './settings';
import { shell } from './shell';
import { subjects } from './subjects';
import { substitutions } from './substitutions';
import { sync } from './sync';
import { tasks } from './tasks';
import { timetable } from './timetable';
import { timetableImport } from './timetableImport';
import { weather } from './weather';

export const de: typeof en = {
  attachments,
  auth,
  calendar,
  calendarExchange,
  chat,
  classSettings,
  classes,
  common,
  grades,
  holidays,
  legal,
  letters,
  nextcloud,
  notes,
  notifications,
  overview,
  reminders,
  settings,
  shell,
  subjects,
  substitutions,
  sync,
  tasks,
  timetable,
  timetableImport,
  weather,
};
