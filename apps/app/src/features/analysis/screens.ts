export const analysisScreens = {};
