export const lotScreens = {};
