export const queueScreens = {};
