import type { CaptureSummary } from "@game-meat/contract/capture-record";
import { defineText, useText } from "../../i18n/language";
import type { Params } from "../../navigation/screens";
import { Stack } from "../../ui/layout";
import { Screen } from "../../ui/screen";
import { Empty, Loaded, Pending } from "../../ui/states";
import { CaptureQr } from "./capture-qr";
import { CaptureRow } from "./capture-row";
import { useCapture, useUndelivered } from "./use-capture";

const text = defineText({
  en: { none: "Nothing is waiting for delivery" },
  ja: { none: "搬入待ちの個体はありません" },
});

const Entry = ({ capture }: { capture: CaptureSummary }) => (
  <Stack>
    <CaptureRow capture={capture} />
    <CaptureQr code={capture.code} size={260} />
  </Stack>
);

function ChosenEntry({ id, listed }: { id: string; listed: CaptureSummary | undefined }) {
  const read = useCapture(id);
  const capture = read.data ?? listed;
  return capture ? <Entry capture={capture} /> : <Pending read={read} />;
}

/** The chosen captures' codes, or with none chosen those of all that wait for delivery. */
export default function QrSheetScreen({ ids }: Params<"QrSheet">) {
  const t = useText(text);
  const undelivered = useUndelivered();
  return (
    <Screen>
      {ids ? (
        ids
          .split(",")
          .map((id) => <ChosenEntry key={id} id={id} listed={undelivered.data?.find((capture) => capture.id === id)} />)
      ) : (
        <Loaded read={undelivered}>
          {(items) =>
            items.length === 0 ? (
              <Empty title={t.none} />
            ) : (
              items.map((capture) => <Entry key={capture.id} capture={capture} />)
            )
          }
        </Loaded>
      )}
    </Screen>
  );
}
