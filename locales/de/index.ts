import type { en } from '../en';
import { auth } from './auth';
import { classes } from './classes';
import { common } from './common';
import { overview } from './overview';
import { shell } from './shell';
import { sync } from './sync';
import { tasks } from './tasks';

export const de: typeof en = { auth, classes, common, overview, shell, sync, tasks };
