import type { Capture } from "@game-meat/contract/capture-record";
import { useOnline } from "../../api/online";
import { useUser } from "../../api/session";
import { defineText, useLanguage, useText } from "../../i18n/language";
import { Row, Section, Stack } from "../../ui/layout";
import { FactRow } from "../../ui/rows";
import { space } from "../../ui/theme";
import { SiteMap } from "../map/site-map";
import { Photo } from "../photos/photo";
import { captureRows, valuesOfCapture } from "./capture-values";
import { captureText } from "./text";

const text = defineText({ en: { title: "Capture", phone: "Phone" }, ja: { title: "捕獲の内容", phone: "電話番号" } });

export function CaptureFacts({ capture, withMap = true }: { capture: Capture; withMap?: boolean }) {
  const t = { ...useText(captureText), ...useText(text) };
  const online = useOnline();
  const values = valuesOfCapture(capture);
  const { displayName, phone } = capture.hunter;
  const ofHunter =
    useUser().role === "hunter"
      ? []
      : [
          { label: t.hunter, value: displayName },
          { label: t.phone, value: phone ?? "" },
        ];
  const rows = [
    ...ofHunter,
    ...captureRows({ ...values, photoIds: [], hygiene: {}, meshOverride: capture.meshCode ?? "" }, useLanguage()),
  ];
  return (
    <Section title={t.title}>
      {rows.map((row) => (row.value ? <FactRow key={row.label} {...row} /> : null))}
      <Stack style={{ paddingTop: space.md }}>
        {capture.photoIds.length > 0 && (
          <Row wrap gap="sm">
            {capture.photoIds.map((id, at) => (
              <Photo key={id} id={id} captureId={capture.id} label={`${t.photos} ${at + 1}`} />
            ))}
          </Row>
        )}
        {withMap && online && values.position && <SiteMap pin={values.position} />}
      </Stack>
    </Section>
  );
}
