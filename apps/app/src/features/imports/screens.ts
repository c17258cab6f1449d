export const importScreens = {};
