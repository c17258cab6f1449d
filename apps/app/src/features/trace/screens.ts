export const traceScreens = {};
