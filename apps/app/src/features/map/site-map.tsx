import { mapApi } from "@game-meat/contract/map";
import { View } from "react-native";
import { useRead } from "../../api/reads";
import { useLanguage } from "../../i18n/language";
import type { MapViewProps } from "../../platform/map-messages";
import { MapView } from "../../platform/map-view";
import { useColors } from "../../ui/theme";

export function SiteMap(props: Pick<MapViewProps, "pin" | "near" | "onPick">) {
  const { data: source } = useRead(mapApi.source, {});
  const { rule, stoneTint } = useColors();
  return (
    <View style={{ height: props.onPick ? 300 : 200, borderWidth: 1, borderColor: rule, backgroundColor: stoneTint }}>
      <MapView {...props} source={source} label={useLanguage() === "ja" ? "地図" : "Map"} />
    </View>
  );
}
