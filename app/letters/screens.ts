export const lettersScreens = {};
