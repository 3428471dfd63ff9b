import type { Feature } from '../feature.ts';
import { townRoutes } from '../towns/routes.ts';
import { schoolCollection } from './collections.ts';

export const schoolsFeature: Feature = { routes: townRoutes, collections: [schoolCollection] };
