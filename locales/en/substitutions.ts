export const substitutions = {};
