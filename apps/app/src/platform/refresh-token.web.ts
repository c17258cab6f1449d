import type { refreshToken as onPhones } from "./refresh-token";

/** In a browser the token is an HttpOnly cookie, which no script ever sees. */
export const refreshToken: typeof onPhones = {
  delivery: { cookie: true },
  present: async () => ({ cookie: true }),
  keep: async () => {},
  // Tabs share the cookie, so they take turns to rotate it. Plain HTTP has no locks; the server forgives that race.
  exclusively: async (work) => (navigator.locks ? await navigator.locks.request("refresh-token", work) : work()),
};
