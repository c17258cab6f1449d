/** On a phone's browser, a way to hand a path over to the installed app, with the server that it belongs to. */
export const appLinkTo = (path: string) =>
  matchMedia("(pointer: coarse)").matches
    ? () => location.assign(`gamemeat://${path}?server=${encodeURIComponent(location.origin)}`)
    : undefined;
