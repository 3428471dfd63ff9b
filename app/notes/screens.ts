export const notesScreens = {};
