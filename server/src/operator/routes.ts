import { z } from 'zod';
import { definePublicRoute, type Route } from '../http/route.ts';

export const operatorRoutes: Route[] = [
  definePublicRoute({
    method: 'get',
    path: '/operator',
    operationId: 'getOperator',
    summary: 'Name the operator of this server, for the legal notice',
    response: z.object({ name: z.string(), postalAddress: z.string(), email: z.string() }).meta({ id: 'Operator' }),
    handle: ({ context: { config } }) => ({
      name: config.OPERATOR_NAME,
      postalAddress: config.OPERATOR_POSTAL_ADDRESS,
      email: config.OPERATOR_EMAIL,
    }),
  }),
];
