import { formatCode } from "@game-meat/domain/codes";
import { useState } from "react";
import { Modal, useWindowDimensions } from "react-native";
import { defineText, useText } from "../../i18n/language";
import { QrCode } from "../../ui/qr-code";
import { Text } from "../../ui/text";
import { space } from "../../ui/theme";
import { Touchable } from "../../ui/touchable";
import { captureText } from "./text";

const text = defineText({
  en: { enlarge: "Tap to enlarge", close: "Tap to close" },
  ja: { enlarge: "タップで拡大", close: "タップで閉じる" },
});

const centred = { alignItems: "center", justifyContent: "center", gap: space.xs } as const;

/** The QR code with the code to type under it. A tap fills the screen, on white, for a scanner in poor light. */
export function CaptureQr({ code, size = 200 }: { code: string; size?: number }) {
  const t = useText(text);
  const label = useText(captureText).qrCodeOf(formatCode(code));
  const { width, height } = useWindowDimensions();
  const [full, setFull] = useState(false);
  const close = () => setFull(false);
  return (
    <>
      <Touchable filled onPress={() => setFull(true)} style={centred}>
        <QrCode value={code} label={label} size={size} />
        <Text variant="heading">{formatCode(code)}</Text>
        <Text variant="small" muted>
          {t.enlarge}
        </Text>
      </Touchable>
      {full && (
        <Modal aria-label={label} onRequestClose={close}>
          <Touchable filled onPress={close} style={[centred, { flex: 1, backgroundColor: "#FFFFFF" }]}>
            <QrCode value={code} label={label} size={Math.min(width, height - 140)} />
            <Text variant="title" color="#000000">
              {formatCode(code)}
            </Text>
            <Text color="#000000">{t.close}</Text>
          </Touchable>
        </Modal>
      )}
    </>
  );
}
