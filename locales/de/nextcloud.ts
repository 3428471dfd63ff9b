export const nextcloud = {};
