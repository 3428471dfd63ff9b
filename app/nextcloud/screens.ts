export const nextcloudScreens = {};
