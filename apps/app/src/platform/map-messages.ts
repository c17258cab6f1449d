// What the app and the Leaflet page say to each other. A position never goes in a URL.
import type { Position } from "./location";

export const MAP_PAGE = "/map/index.html";
export const JAPAN: Position = { lat: 36.5, lng: 137.5 };

export interface MapState {
  pin: Position | null;
  /** Where to look when there is no pin. */
  near?: Position;
  editable: boolean;
  source?: { tileUrl: string; credit: string };
}

export type MapEvent = { type: "ready" } | ({ type: "picked" } & Position);

export interface MapViewProps extends Omit<MapState, "editable"> {
  label: string;
  onPick?(position: Position): void;
}
