import { getIpAddress } from '../http/requestInput.ts';
import { definePublicRoute, defineRoute, type Route } from '../http/route.ts';
import { classParamsSchema, idSchema } from '../http/schemas.ts';
import { createClass } from './createClass.ts';
import { joinClass, previewInvite } from './invites.ts';
import { removeMember } from './members.ts';
import { classSchema, inviteCodeSchema, invitePreviewSchema, membershipSchema, newClassSchema } from './schemas.ts';

export const classRoutes: Route[] = [
  defineRoute({
    method: 'post',
    path: '/classes',
    operationId: 'createClass',
    summary: 'Create a class with the caller as its admin',
    body: newClassSchema,
    response: classSchema,
    status: 201,
    handle: ({ context, body }) => createClass(context, body),
  }),
  definePublicRoute({
    method: 'post',
    path: '/invite-previews',
    operationId: 'previewInvite',
    summary: 'Name the class and the role that an invite code stands for',
    body: inviteCodeSchema,
    response: invitePreviewSchema,
    handle: ({ context, body, request }) => previewInvite(context, body.code, getIpAddress(request)),
  }),
  defineRoute({
    method: 'post',
    path: '/memberships',
    operationId: 'joinClass',
    summary: 'Join a class with a member or parent invite code',
    body: inviteCodeSchema,
    response: membershipSchema,
    status: 201,
    handle: ({ context, body }) => joinClass(context, body.code, context.ipAddress),
  }),
  defineRoute({
    method: 'delete',
    path: '/classes/{classId}/members/{userId}',
    operationId: 'removeMember',
    summary: 'Leave a class, or as an admin remove another user',
    params: classParamsSchema.extend({ userId: idSchema }),
    handle: ({ context, params }) => removeMember(context, params.classId, params.userId),
  }),
];
