export const timetableScreens = {};
