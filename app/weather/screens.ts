export const weatherScreens = {};
