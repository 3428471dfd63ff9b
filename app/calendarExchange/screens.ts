export const calendarExchangeScreens = {};
