import { z } from 'zod';
import { defineRoute, type Route } from '../http/route.ts';
import { idSchema } from '../http/schemas.ts';
import { registerPushDevice } from './pushDevices.ts';
import { pushPlatformSchema, settingsPatchSchema, settingsSchema } from './schemas.ts';
import { updateSettings } from './settings.ts';
import { sendTestNotification } from './testNotification.ts';

export const notificationRoutes: Route[] = [
  defineRoute({
    method: 'put',
    path: '/me/notification-settings',
    operationId: 'updateNotificationSettings',
    summary: 'Switch kinds of notification or the quiet hours on or off; omitted settings keep their value',
    body: settingsPatchSchema,
    response: settingsSchema,
    handle: ({ context, body }) => updateSettings(context, body),
  }),
  defineRoute({
    method: 'put',
    path: '/me/push-devices/{installationId}',
    operationId: 'registerPushDevice',
    summary: "Register a phone for the duration of the caller's session",
    params: z.strictObject({ installationId: idSchema }),
    body: z.strictObject({ platform: pushPlatformSchema }),
    handle: ({ context, params, body }) => registerPushDevice(context, params.installationId, body.platform),
  }),
  defineRoute({
    method: 'post',
    path: '/me/test-notifications',
    operationId: 'sendTestNotification',
    summary: "Send a notification to the caller's own devices, also during quiet hours",
    body: z.strictObject({ classId: idSchema }),
    handle: ({ context, body }) => sendTestNotification(context, body.classId),
  }),
];
