import cors from 'cors';
import express, { type Express } from 'express';
import helmet from 'helmet';
import type { Dependencies } from './dependencies.ts';
import { createErrorHandler } from './http/errorHandler.ts';
import { NotFoundError } from './http/errors.ts';
import { createRequestLogger } from './http/requestLogger.ts';

const PREFLIGHT_MAX_AGE_SECONDS = 2 * 60 * 60;

function convertToExpressPath(openApiPath: string): string {
  return openApiPath.replace(/\{(\w+)\}/g, ':$1');
}

export function createApp(dependencies: Dependencies): Express {
  const { config, corsOrigins, logger, registry } = dependencies;
  const app = express();
  app.set('trust proxy', config.TRUSTED_PROXIES);
  app.set('etag', false);
  app.use(createRequestLogger(logger), helmet());

  // Mounted before CORS, which would otherwise answer their OPTIONS requests.
  for (const createRouter of registry.routerFactories) {
    app.use(createRouter(dependencies));
  }
  app.use(cors({ origin: corsOrigins, maxAge: PREFLIGHT_MAX_AGE_SECONDS }));
  for (const route of registry.routes) {
    app[route.method](convertToExpressPath(route.path), (request, response) => {
      response.locals.routePath = route.path;
      response.setHeader('Cache-Control', 'no-store');
      return route.serve(dependencies, request, response);
    });
  }

  app.use(() => {
    throw new NotFoundError('Route');
  });
  app.use(createErrorHandler(logger));
  return app;
}
