export function watchUncaught(report: (error: unknown, fatal: boolean) => Promise<unknown>) {
  addEventListener("error", ({ error }) => report(error, false));
  addEventListener("unhandledrejection", ({ reason }) => report(reason, false));
}

/** A screen whose code failed to load stays failed until the page is loaded again. */
export const startAfresh = (_rerender: () => void) => location.reload();
