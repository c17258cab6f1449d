import * as Location from "expo-location";

export interface Position {
  lat: number;
  lng: number;
}

/** `insecure` is a browser on plain HTTP, which gives no page a position. */
export type LocationProblem = "denied" | "insecure" | "failed";

/** What is known to be in the way before asking. */
export async function locationProblem(): Promise<LocationProblem | undefined> {
  const { granted, canAskAgain } = await Location.getForegroundPermissionsAsync();
  return granted || canAskAgain ? undefined : "denied";
}

export async function locate(): Promise<Position | LocationProblem> {
  if (!(await Location.requestForegroundPermissionsAsync()).granted) return "denied";
  return Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.High }).then(
    ({ coords }) => ({ lat: coords.latitude, lng: coords.longitude }),
    () => "failed" as const,
  );
}
