declare const ErrorUtils: {
  getGlobalHandler(): (error: unknown, fatal?: boolean) => void;
  setGlobalHandler(handler: (error: unknown, fatal?: boolean) => void): void;
};

export function watchUncaught(report: (error: unknown, fatal: boolean) => Promise<unknown>) {
  const usual = ErrorUtils.getGlobalHandler();
  // The usual handler ends the app on a fatal error, so the report gets a moment to leave first.
  ErrorUtils.setGlobalHandler((error, fatal = false) => {
    void Promise.race([report(error, fatal), new Promise((resume) => setTimeout(resume, 1000))]).then(() =>
      usual(error, fatal),
    );
  });
}

/** Phones have all of their code, so trying again is only a new render. */
export const startAfresh = (rerender: () => void) => rerender();
