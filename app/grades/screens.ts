export const gradesScreens = {};
