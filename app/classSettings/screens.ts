export const classSettingsScreens = {};
