import { z } from 'zod';
import { getIpAddress } from '../http/requestInput.ts';
import { definePublicRoute, defineRoute, type Route } from '../http/route.ts';
import { classParamsSchema, memberParamsSchema } from '../http/schemas.ts';
import { createClass } from './createClass.ts';
import { deleteClass } from './deleteClass.ts';
import { joinClass, previewInvite } from './invites.ts';
import { readmitMember, removeMember } from './members.ts';
import {
  classPatchSchema,
  classSchema,
  inviteCodeSchema,
  invitePreviewSchema,
  inviteRoleSchema,
  memberPatchSchema,
  memberSchema,
  membershipSchema,
  newClassSchema,
  newSchoolYearSchema,
} from './schemas.ts';
import { regenerateInviteCode, startSchoolYear, updateClass } from './settings.ts';
import { updateMember } from './updateMember.ts';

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
  defineRoute({
    method: 'patch',
    path: '/classes/{classId}',
    operationId: 'updateClass',
    summary: 'Change a class or its school, or close the class to new joins',
    params: classParamsSchema,
    body: classPatchSchema,
    response: classSchema,
    handle: ({ context, params, body }) => updateClass(context, params.classId, body),
  }),
  defineRoute({
    method: 'delete',
    path: '/classes/{classId}',
    operationId: 'deleteClass',
    summary: 'Delete a class and all of its content permanently',
    params: classParamsSchema,
    handle: ({ context, params }) => deleteClass(context, params.classId),
  }),
  defineRoute({
    method: 'post',
    path: '/classes/{classId}/school-years',
    operationId: 'startSchoolYear',
    summary: 'Move a class into a later school year under a new name',
    params: classParamsSchema,
    body: newSchoolYearSchema,
    response: classSchema,
    handle: ({ context, params, body }) => startSchoolYear(context, params.classId, body),
  }),
  defineRoute({
    method: 'post',
    path: '/classes/{classId}/invite-codes',
    operationId: 'regenerateInviteCode',
    summary: 'Replace the member or parent invite code',
    params: classParamsSchema,
    body: z.strictObject({ role: inviteRoleSchema }),
    response: classSchema,
    handle: ({ context, params, body }) => regenerateInviteCode(context, params.classId, body.role),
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
    method: 'patch',
    path: '/classes/{classId}/members/{userId}',
    operationId: 'updateMember',
    summary: "Change a member's role or responsibilities",
    params: memberParamsSchema,
    body: memberPatchSchema,
    response: memberSchema,
    handle: ({ context, params, body }) => updateMember(context, params.classId, params.userId, body),
  }),
  defineRoute({
    method: 'delete',
    path: '/classes/{classId}/members/{userId}',
    operationId: 'removeMember',
    summary: 'Leave a class, or as an admin remove another user',
    params: memberParamsSchema,
    handle: ({ context, params }) => removeMember(context, params.classId, params.userId),
  }),
  defineRoute({
    method: 'post',
    path: '/classes/{classId}/members/{userId}/readmission',
    operationId: 'readmitMember',
    summary: 'Let a removed user join by invite code again',
    params: memberParamsSchema,
    response: memberSchema,
    handle: ({ context, params }) => readmitMember(context, params.classId, params.userId),
  }),
];
