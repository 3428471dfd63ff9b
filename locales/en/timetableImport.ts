export const timetableImport = {};
