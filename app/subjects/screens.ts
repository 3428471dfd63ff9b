export const subjectsScreens = {};
