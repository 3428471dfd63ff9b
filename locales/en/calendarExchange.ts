export const calendarExchange = {};
