export const serverAddress = () => location.origin;

export const restoreServerAddress = async () => {};

export const serverChoice = null;
