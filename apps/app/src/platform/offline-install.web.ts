/** After the first screen, so that fetching all the others does not slow it. */
const START_AFTER_MS = 2000;
const CHECK_EVERY_MS = 3_600_000;

async function register(onUpdate: (apply: () => void) => void) {
  const { serviceWorker } = navigator;
  const registration = await serviceWorker.register("/sw.js");

  // A new version waits until it is asked for or every tab has closed, so no page ever mixes two versions' code.
  const offer = () =>
    registration.waiting &&
    serviceWorker.controller &&
    onUpdate(() => registration.waiting?.postMessage({ type: "SKIP_WAITING" }));
  offer();
  registration.addEventListener("updatefound", () => registration.installing?.addEventListener("statechange", offer));
  setInterval(() => registration.update().catch(() => {}), CHECK_EVERY_MS);

  let controlled = serviceWorker.controller !== null;
  serviceWorker.addEventListener("controllerchange", () => {
    if (controlled) location.reload();
    controlled = true;
  });
  // Asks the browser not to clear drafts and photos when space runs low.
  await navigator.storage.persist();
}

/** Keeps the whole app on the device, so that it opens with no signal. Plain HTTP allows none of this. */
export function installOffline(onUpdate: (apply: () => void) => void) {
  if ("serviceWorker" in navigator) setTimeout(() => register(onUpdate).catch(() => {}), START_AFTER_MS);
}
