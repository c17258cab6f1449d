export const documentScreens = {};
