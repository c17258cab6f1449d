export const priceScreens = {};
