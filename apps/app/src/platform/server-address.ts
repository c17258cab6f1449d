export const serverAddress = (): string => process.env.EXPO_PUBLIC_SERVER_URL ?? "";
