export function watchNetwork(onChange: (online: boolean) => void) {
  for (const event of ["online", "offline"]) addEventListener(event, () => onChange(navigator.onLine));
  onChange(navigator.onLine);
}
