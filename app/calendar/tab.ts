export const calendarTab = {};
