export const holidaysScreens = {};
