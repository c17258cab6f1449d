import type { LocationProblem, Position } from "./location";

export async function locationProblem(): Promise<LocationProblem | undefined> {
  if (!isSecureContext) return "insecure";
  return (await navigator.permissions.query({ name: "geolocation" })).state === "denied" ? "denied" : undefined;
}

export const locate = () =>
  new Promise<Position | LocationProblem>((resolve) =>
    navigator.geolocation.getCurrentPosition(
      ({ coords }) => resolve({ lat: coords.latitude, lng: coords.longitude }),
      (error) => resolve(error.code === error.PERMISSION_DENIED ? "denied" : "failed"),
      { enableHighAccuracy: true, timeout: 45_000 },
    ),
  );
