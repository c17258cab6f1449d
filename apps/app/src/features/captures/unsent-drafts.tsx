import type { Capture } from "@game-meat/contract/capture-record";
import { capturesApi } from "@game-meat/contract/captures";
import { speciesName } from "@game-meat/domain/animals";
import { formatInstant } from "@game-meat/domain/calendar";
import Send from "lucide-react-native/icons/send";
import Trash from "lucide-react-native/icons/trash-2";
import { useState } from "react";
import { v4 as uuid } from "uuid";
import { ApiError } from "../../api/http";
import { checkRequest } from "../../forms/check-request";
import { type Draft, dropDraft, useDrafts } from "../../forms/drafts";
import { formText } from "../../forms/text";
import { defineText, useLanguage, useText } from "../../i18n/language";
import { goTo } from "../../navigation/use-navigate";
import { ask } from "../../ui/ask";
import { Button } from "../../ui/button";
import { Row, Section, Stack } from "../../ui/layout";
import { ListRow } from "../../ui/rows";
import { Text } from "../../ui/text";
import { space, useColors } from "../../ui/theme";
import { toastFailure, toastSuccess } from "../../ui/toast";
import { type CaptureValues, captureBody } from "./capture-values";
import { correctCapture, createCapture, forgetPhotos } from "./save-capture";

export const NEW_CAPTURE_DRAFT = "new capture ";

const text = defineText({
  en: {
    title: "Drafts not sent yet",
    untitled: "Draft",
    send: (count: number) => (count === 1 ? "Send the draft" : `Send ${count} drafts`),
    confirm: "Save these captures?",
    sent: (count: number) => `${count} saved`,
    unfinished: "Something is missing. Open this draft to finish it.",
  },
  ja: {
    title: "未送信の下書き",
    untitled: "下書き",
    send: (count) => `下書き${count}件を送信`,
    confirm: "この内容で登録しますか？",
    sent: (count) => `${count}件を登録しました`,
    unfinished: "入力が足りません。この下書きを開いて仕上げてください。",
  },
});

/** False if the draft is unfinished. Its own key makes sending it again harmless, whatever became of the last reply. */
async function sendDraft({ name, values, idempotencyKey }: Draft<CaptureValues>) {
  const { input, unreadable, misshapen } = await checkRequest(capturesApi.create, (take) => ({
    body: captureBody(values, take),
  }));
  if (Object.keys({ ...unreadable, ...misshapen }).length > 0) return false;
  await createCapture(input.body, idempotencyKey).catch((error) => {
    if (!(error instanceof ApiError) || error.code !== "idempotency_conflict") throw error;
    return correctCapture((error.details.saved as Capture).id, input.body, uuid());
  });
  await dropDraft(name);
  return true;
}

export function UnsentDrafts() {
  const t = { ...useText(formText), ...useText(text) };
  const language = useLanguage();
  const { seal } = useColors();
  const drafts = useDrafts<CaptureValues>(NEW_CAPTURE_DRAFT);
  const [problems, setProblems] = useState<Record<string, string>>({});
  if (drafts.length === 0) return null;

  const describe = ({ values: { species, speciesOther, placeName, capturedAt } }: Draft<CaptureValues>) => ({
    label: [species ? speciesName({ species, speciesOther }, language) : t.untitled, placeName]
      .filter(Boolean)
      .join(" · "),
    value: capturedAt && formatInstant(capturedAt, language),
  });

  async function send(waiting: Draft<CaptureValues>[]): Promise<void> {
    let sent = 0;
    for (const [at, draft] of waiting.entries()) {
      const note = (problem: string) => setProblems((others) => ({ ...others, [draft.name]: problem }));
      try {
        if (await sendDraft(draft)) sent++;
        else note(t.unfinished);
      } catch (error) {
        if (!(error instanceof ApiError)) throw error;
        if (error.passing) return toastFailure(error, () => send(waiting.slice(at)));
        note(error.message);
      }
    }
    if (sent > 0) toastSuccess(t.sent(sent));
  }

  async function discard(draft: Draft<CaptureValues>) {
    if (
      await ask({ title: t.discardQuestion, rows: [describe(draft)], confirmLabel: t.discardDraft, destructive: true })
    )
      await Promise.all([dropDraft(draft.name), forgetPhotos(draft.values.photoIds)]);
  }

  return (
    <Section title={t.title}>
      {drafts.map((draft) => (
        <Row key={draft.name} gap="none">
          <Stack grow>
            <ListRow
              title={describe(draft).label}
              subtitle={describe(draft).value}
              onPress={() => goTo("NewCapture", { draft: draft.name.slice(NEW_CAPTURE_DRAFT.length) })}
            >
              {problems[draft.name] ? (
                <Text strong variant="small" color={seal}>
                  {problems[draft.name]}
                </Text>
              ) : null}
            </ListRow>
          </Stack>
          <Button
            kind="quiet"
            destructive
            iconOnly
            icon={Trash}
            label={t.discardDraft}
            onPress={() => discard(draft)}
          />
        </Row>
      ))}
      <Stack style={{ paddingTop: space.md }}>
        <Button
          kind="outlined"
          icon={Send}
          label={t.send(drafts.length)}
          needsNetwork
          onPress={async () => (await ask({ title: t.confirm, rows: drafts.map(describe) })) && send(drafts)}
        />
      </Stack>
    </Section>
  );
}
