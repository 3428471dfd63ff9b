import type { Feature } from '../feature.ts';
import { townRoutes } from '../towns/routes.ts';
import { formerAdminTrigger, rotateSchoolCodeJob } from './codeRotation.ts';
import { linkedClassCollection, schoolCollection } from './collections.ts';
import { linkedClassTrigger } from './linkedClassTrigger.ts';
import { schoolRoutes } from './routes.ts';

export const schoolsFeature: Feature = {
  routes: [...schoolRoutes, ...townRoutes],
  collections: [schoolCollection, linkedClassCollection],
  triggers: [linkedClassTrigger, formerAdminTrigger],
  jobs: [rotateSchoolCodeJob],
};
