export const timetableImportScreens = {};
