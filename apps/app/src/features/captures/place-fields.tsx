import type { Habits } from "@game-meat/contract/captures";
import LocateFixed from "lucide-react-native/icons/locate-fixed";
import MapPin from "lucide-react-native/icons/map-pin";
import { useEffect, useState } from "react";
import { useOnline } from "../../api/online";
import { TextField } from "../../forms/fields";
import type { RecordForm } from "../../forms/use-record-form";
import { commonText } from "../../i18n/common-text";
import { defineText, useText } from "../../i18n/language";
import { type LocationProblem, locate, locationProblem, type Position } from "../../platform/location";
import { Button } from "../../ui/button";
import { Chips } from "../../ui/chips";
import { Labelled } from "../../ui/labelled";
import { Row, Stack } from "../../ui/layout";
import { Text } from "../../ui/text";
import { SiteMap } from "../map/site-map";
import { type CaptureValues, formatPosition, positionOf } from "./capture-values";
import { captureText } from "./text";

const text = defineText({
  en: {
    usual: "Usual places",
    gps: "Use GPS",
    pin: "Pin on the map",
    tapMap: "Tap the map to place the pin.",
    secret: "Only you and your processor see this.",
    denied: "Location is not allowed on this device. Use the map or the place name.",
    insecure: "GPS needs a secure (https) address. Use the map or the place name.",
    failed: "No GPS fix yet. Try again under open sky, or use the map or the place name.",
  },
  ja: {
    usual: "いつもの場所",
    gps: "現在地を使う",
    pin: "地図で指定",
    tapMap: "地図をタップしてピンを置いてください。",
    secret: "位置は、あなたと処理施設だけが見られます。",
    denied: "位置情報が許可されていません。地図か場所の名前で指定してください。",
    insecure: "現在地の取得には https のアドレスが必要です。地図か場所の名前で指定してください。",
    failed: "現在地を取得できませんでした。空の開けた場所で試すか、地図か場所の名前で指定してください。",
  },
});

interface PlaceFieldsProps {
  form: RecordForm<CaptureValues>;
  places: Habits["places"];
  /** False where the device is not at the site, as at the processor's. */
  gps: boolean;
}

export function PlaceFields({ form, places, gps }: PlaceFieldsProps) {
  const t = { ...useText(commonText), ...useText(captureText), ...useText(text) };
  const online = useOnline();
  const { placeName, position } = form.values;
  const [problem, setProblem] = useState<LocationProblem>();
  const [mapOpen, setMapOpen] = useState(false);
  useEffect(() => void (gps && locationProblem().then(setProblem)), [gps]);

  function setPosition(chosen: Position | null) {
    form.setValue("position", chosen);
    form.clearError("placeName");
  }

  async function askGps() {
    const found = await locate();
    setProblem(typeof found === "string" ? found : undefined);
    if (typeof found !== "string") setPosition(found);
  }

  function choosePlace(name: string) {
    form.setValue("placeName", name);
    const remembered = places.map(positionOf);
    // A position taken just now is better than a remembered one.
    const fresh = position && !remembered.some((known) => known?.lat === position.lat && known.lng === position.lng);
    setPosition(fresh ? position : (remembered[places.findIndex((place) => place.placeName === name)] ?? null));
  }

  return (
    <Stack gap="lg">
      {places.length > 0 && (
        <Labelled label={t.usual}>
          <Chips
            label={t.usual}
            choices={places.map(({ placeName: name }) => ({ value: name, label: name }))}
            value={placeName}
            onChange={choosePlace}
          />
        </Labelled>
      )}
      <TextField form={form} name="placeName" label={t.placeName} />
      <Labelled label={t.position} hint={problem ? t[problem] : mapOpen ? t.tapMap : gps ? t.secret : undefined}>
        <Row wrap gap="sm">
          {gps && (!problem || problem === "failed") && (
            <Button grow kind="outlined" icon={LocateFixed} label={t.gps} onPress={askGps} />
          )}
          {!mapOpen && (
            <Button grow kind="outlined" icon={MapPin} label={t.pin} needsNetwork onPress={() => setMapOpen(true)} />
          )}
        </Row>
        {mapOpen && online && (
          <SiteMap pin={position} near={places.map(positionOf).find(Boolean) ?? undefined} onPick={setPosition} />
        )}
        {position && (
          <Row style={{ justifyContent: "space-between" }}>
            <Text strong style={{ flexShrink: 1 }}>
              {formatPosition(position)}
            </Text>
            <Button kind="quiet" label={t.clear} onPress={() => setPosition(null)} />
          </Row>
        )}
      </Labelled>
    </Stack>
  );
}
