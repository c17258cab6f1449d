import Constants from "expo-constants";
import { useEffect, useRef } from "react";
import { Platform } from "react-native";
import NativeMap, { Marker } from "react-native-maps";
import WebView from "react-native-webview";
import { JAPAN, MAP_PAGE, type MapEvent, type MapState, type MapViewProps } from "./map-messages";
import { serverAddress } from "./server-address";

function PhoneMap({ label, pin, near, onPick }: MapViewProps) {
  const centre = pin ?? near;
  const { lat, lng } = centre ?? JAPAN;
  const span = centre ? 0.02 : 16;
  return (
    <NativeMap
      accessibilityLabel={label}
      style={{ flex: 1 }}
      region={{ latitude: lat, longitude: lng, latitudeDelta: span, longitudeDelta: span }}
      onPress={({ nativeEvent: { coordinate } }) => onPick?.({ lat: coordinate.latitude, lng: coordinate.longitude })}
    >
      {pin && <Marker coordinate={{ latitude: pin.lat, longitude: pin.lng }} />}
    </NativeMap>
  );
}

function LeafletMap({ label, onPick, ...shown }: MapViewProps) {
  const page = useRef<WebView>(null);
  const state: MapState = { ...shown, editable: onPick !== undefined };
  const show = () => page.current?.injectJavaScript(`postMessage(${JSON.stringify(state)}, location.origin); true`);
  useEffect(show);
  return (
    <WebView
      ref={page}
      accessibilityLabel={label}
      nestedScrollEnabled
      source={{ uri: serverAddress() + MAP_PAGE }}
      onMessage={({ nativeEvent }) => {
        const event: MapEvent = JSON.parse(nativeEvent.data);
        if (event.type === "ready") show();
        else onPick?.({ lat: event.lat, lng: event.lng });
      }}
    />
  );
}

/** Android's own map cannot start without a Google key, so a build without one shows the web app's map. */
export const MapView =
  Platform.OS === "android" && !Constants.expoConfig?.extra?.hasGoogleMapsKey ? LeafletMap : PhoneMap;
