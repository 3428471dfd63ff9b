import type { Feature } from '../feature.ts';
import { definePurgeJob } from '../sync/purge.ts';
import { definePersonalData } from '../userData/handlers.ts';
import { noteCollection } from './collections.ts';
import { noteRoutes } from './routes.ts';

export const notesFeature: Feature = {
  routes: noteRoutes,
  collections: [noteCollection],
  jobs: [definePurgeJob(noteCollection, { title: '', body: '' })],
  userData: [definePersonalData(noteCollection)],
};
