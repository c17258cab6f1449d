import { useEffect, useRef } from "react";
import { MAP_PAGE, type MapEvent, type MapState, type MapViewProps } from "./map-messages";

export function MapView({ label, onPick, ...shown }: MapViewProps) {
  const frame = useRef<HTMLIFrameElement>(null);

  useEffect(() => {
    const page = frame.current?.contentWindow;
    const show = () =>
      page?.postMessage({ ...shown, editable: onPick !== undefined } satisfies MapState, location.origin);
    const listen = ({ source, data }: MessageEvent<string>) => {
      if (source !== page) return;
      const event: MapEvent = JSON.parse(data);
      if (event.type === "ready") show();
      else onPick?.({ lat: event.lat, lng: event.lng });
    };
    show();
    addEventListener("message", listen);
    return () => removeEventListener("message", listen);
  });

  return <iframe ref={frame} title={label} src={MAP_PAGE} style={{ flex: 1, width: "100%", border: 0 }} />;
}
