export const classSettings = {};
