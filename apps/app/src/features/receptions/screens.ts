export const receptionScreens = {};
