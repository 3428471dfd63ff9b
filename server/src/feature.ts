import type { Router } from 'express';
import type { Dependencies } from './dependencies.ts';
import type { Route } from './http/route.ts';
import type { Job, Sweep } from './jobs/job.ts';
import type { Collection } from './sync/collection.ts';
import type { Trigger } from './sync/trigger.ts';
import type { UserDataHandler } from './userData/handlers.ts';

/** What one feature directory contributes to the server. */
export interface Feature {
  routes?: Route[];
  /** For protocols that OpenAPI cannot describe, such as CalDAV. */
  routerFactories?: ((dependencies: Dependencies) => Router)[];
  collections?: Collection[];
  triggers?: Trigger[];
  jobs?: Job[];
  sweeps?: Sweep[];
  /** One handler for each table that refers to a user. */
  userData?: UserDataHandler[];
}

export type Registry = Required<Feature>;

export function combineFeatures(features: Feature[]): Registry {
  return {
    routes: features.flatMap((feature) => feature.routes ?? []),
    routerFactories: features.flatMap((feature) => feature.routerFactories ?? []),
    collections: features.flatMap((feature) => feature.collections ?? []),
    triggers: features.flatMap((feature) => feature.triggers ?? []),
    jobs: features.flatMap((feature) => feature.jobs ?? []),
    sweeps: features.flatMap((feature) => feature.sweeps ?? []),
    userData: features.flatMap((feature) => feature.userData ?? []),
  };
}
