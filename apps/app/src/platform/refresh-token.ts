import { deleteItemAsync, getItemAsync, setItemAsync } from "expo-secure-store";

const KEY = "refresh-token";

/** Where the long-lived token is kept: the phone's keychain. */
export const refreshToken = {
  /** Added to the body of a request that starts a session. */
  delivery: {} as { cookie?: boolean },
  present: async (): Promise<{ refreshToken?: string; cookie?: boolean }> => ({
    refreshToken: (await getItemAsync(KEY)) ?? undefined,
  }),
  keep: (token: string | undefined) => (token ? setItemAsync(KEY, token) : deleteItemAsync(KEY)),
  exclusively: <T>(work: () => Promise<T>) => work(),
};
