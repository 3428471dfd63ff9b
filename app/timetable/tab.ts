export const timetableTab = {};
