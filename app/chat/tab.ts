export const chatTab = {};
