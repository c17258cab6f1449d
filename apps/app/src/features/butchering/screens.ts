export const butcheringScreens = {};
