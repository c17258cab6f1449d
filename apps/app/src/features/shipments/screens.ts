export const shipmentScreens = {};
