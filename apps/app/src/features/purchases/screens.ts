export const purchaseScreens = {};
