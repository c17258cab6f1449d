import { CameraView, useCameraPermissions } from "expo-camera";
import { useRef, useState } from "react";
import { View } from "react-native";
import { defineText, useText } from "../../i18n/language";
import { prepareDecoder } from "../../platform/qr-decoder";
import { Notice } from "../../ui/notice";
import { RADIUS } from "../../ui/theme";

const text = defineText({
  en: {
    denied: "The camera is not allowed or not there. Type the code below instead.",
    insecure: "The camera needs a secure (https) address. Type the code below instead.",
  },
  ja: {
    denied: "カメラが許可されていないか、見つかりません。下に個体番号を入力してください。",
    insecure: "カメラを使うには https のアドレスが必要です。下に個体番号を入力してください。",
  },
});

/** A code counts again only after it has been out of view for this long. */
const OUT_OF_VIEW_MS = 2500;
const cameraAllowed = prepareDecoder();

function Viewfinder({ onRead }: { onRead(text: string): void }) {
  const t = useText(text);
  const [permission] = useCameraPermissions({ request: true });
  const [broken, setBroken] = useState(false);
  // In browsers the camera keeps the first callback that it was given, and calls it several times a second.
  const state = useRef({ onRead, last: "", seenAt: 0 });
  state.current.onRead = onRead;

  function see({ data }: { data: string }) {
    const { last, seenAt } = state.current;
    Object.assign(state.current, { last: data, seenAt: Date.now() });
    if (data !== last || Date.now() - seenAt > OUT_OF_VIEW_MS) state.current.onRead(data);
  }

  if (broken || permission?.granted === false) return <Notice tone="warning" text={t.denied} />;
  return (
    <View
      aria-hidden
      style={{
        height: 280,
        borderRadius: RADIUS,
        overflow: "hidden",
        backgroundColor: "#000000",
        alignItems: "center",
        justifyContent: "center",
      }}
    >
      {permission && (
        <CameraView
          style={{ position: "absolute", inset: 0 }}
          facing="back"
          barcodeScannerSettings={{ barcodeTypes: ["qr"] }}
          onBarcodeScanned={see}
          onMountError={() => setBroken(true)}
        />
      )}
      <View style={{ width: 200, height: 200, borderWidth: 3, borderColor: "#FFFFFF", borderRadius: RADIUS }} />
    </View>
  );
}

export default function QrCamera({ onRead }: { onRead(text: string): void }) {
  const t = useText(text);
  return cameraAllowed ? <Viewfinder onRead={onRead} /> : <Notice tone="warning" text={t.insecure} />;
}
