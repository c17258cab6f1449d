// The map that browsers show in a frame, and Android in a web view.
import "leaflet/dist/leaflet.css";
import { MAX_ZOOM } from "@game-meat/contract/map";
import { circleMarker, map as createMap, type TileLayer, tileLayer } from "leaflet";
import { JAPAN, type MapEvent, type MapState } from "../src/platform/map-messages";

const CLOSE_ZOOM = 14;

const phone = (window as { ReactNativeWebView?: { postMessage(text: string): void } }).ReactNativeWebView;
const tell = (event: MapEvent) =>
  phone ? phone.postMessage(JSON.stringify(event)) : parent.postMessage(JSON.stringify(event), location.origin);

const map = createMap("map", { center: JAPAN, zoom: 5, maxZoom: MAX_ZOOM, scrollWheelZoom: false });
map.attributionControl.setPrefix(false);
const marker = circleMarker(JAPAN, {
  radius: 11,
  weight: 3,
  color: "#FFFFFF",
  fillColor: "#B3361B",
  fillOpacity: 1,
  interactive: false,
});
let tiles: TileLayer | undefined;
let shown: MapState = { pin: null, editable: false };

map.on("click", ({ latlng }) => {
  if (!shown.editable) return;
  const { lat, lng } = latlng.wrap();
  // Recorded at once, so that the pin coming back does not move the view from under the finger.
  shown = { ...shown, pin: { lat, lng } };
  tell({ type: "picked", lat, lng });
});

addEventListener("message", ({ origin, data: state }: MessageEvent<MapState>) => {
  if (origin !== location.origin) return;
  const { pin, near, source } = state;
  if (source && source.tileUrl !== shown.source?.tileUrl) {
    tiles?.remove();
    const credit = Object.assign(document.createElement("span"), { textContent: source.credit });
    tiles = tileLayer(source.tileUrl, { attribution: credit.innerHTML }).addTo(map);
  }
  const [centre, formerCentre] = [pin ?? near, shown.pin ?? shown.near];
  if (centre && !(formerCentre && map.distance(centre, formerCentre) < 1))
    map.setView(centre, CLOSE_ZOOM, { animate: false });
  if (pin) marker.setLatLng(pin).addTo(map);
  else marker.remove();
  shown = state;
});

tell({ type: "ready" });
