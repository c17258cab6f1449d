import { useIsFocused } from "@react-navigation/native";
import { useEffect, useRef, useState } from "react";
import type { TextInput } from "react-native";
import { defineText, useText } from "../../i18n/language";
import { onDemand } from "../../navigation/on-demand";
import { catchStrayKeys } from "../../platform/stray-keys";
import { Button } from "../../ui/button";
import { Labelled } from "../../ui/labelled";
import { Row, Stack } from "../../ui/layout";
import { Loading } from "../../ui/states";
import { TextBox } from "../../ui/text-box";

const QrCamera = onDemand(() => import("./qr-camera"), <Loading />);

const text = defineText({
  en: { label: "Code", hint: "Type the code or a tag's number, or use a barcode reader.", find: "Find" },
  ja: { label: "個体番号", hint: "個体番号かタグ番号を入力するか、バーコードリーダーで読み取ります。", find: "照会" },
});

/** Takes a code from the camera, the keyboard or a barcode reader, one at a time. */
export function CodeEntry({ onCode }: { onCode(text: string): Promise<unknown> }) {
  const t = useText(text);
  const inView = useIsFocused();
  const [typed, setTyped] = useState("");
  const input = useRef<TextInput>(null);
  const busy = useRef(false);

  useEffect(() => {
    if (!inView) return;
    return catchStrayKeys(() => {
      input.current?.clear();
      input.current?.focus();
    });
  }, [inView]);

  async function take(code: string) {
    if (busy.current) return;
    busy.current = true;
    await onCode(code).finally(() => {
      busy.current = false;
    });
  }

  return (
    <Stack gap="lg">
      {inView && <QrCamera onRead={take} />}
      <Labelled label={t.label} hint={t.hint}>
        <Row gap="sm" style={{ alignItems: "stretch" }}>
          <Stack grow>
            {/* Enter lets go of the field, so that a reader's next code replaces this one. */}
            <TextBox
              ref={input}
              label={t.label}
              value={typed}
              onChangeText={setTyped}
              onSubmitEditing={() => take(typed)}
              autoCapitalize="characters"
              placeholder="XXXX-XXXX-XXXX"
            />
          </Stack>
          <Button kind="outlined" label={t.find} needsNetwork onPress={() => take(typed)} />
        </Row>
      </Labelled>
    </Stack>
  );
}
