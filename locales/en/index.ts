import { auth } from './auth';
import { classes } from './classes';
import { common } from './common';
import { overview } from './overview';
import { shell } from './shell';
import { sync } from './sync';
import { tasks } from './tasks';

/** One section per feature. A section's `errors` translates the API's error codes. */
export const en = { auth, classes, common, overview, shell, sync, tasks };
