export const applicationScreens = {};
