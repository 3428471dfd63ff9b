export const substitutionsScreens = {};
