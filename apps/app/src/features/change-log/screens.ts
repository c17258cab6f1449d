export const changeLogScreens = {};
