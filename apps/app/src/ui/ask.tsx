import { normalizeCode } from "@game-meat/domain/codes";
import { useEffect, useState } from "react";
import { Keyboard, View } from "react-native";
import { commonText } from "../i18n/common-text";
import { useText } from "../i18n/language";
import { createStore } from "../store";
import { Button } from "./button";
import { Dialog } from "./dialog";
import { Labelled } from "./labelled";
import { Notice } from "./notice";
import { FactRow } from "./rows";
import { Text } from "./text";
import { TextBox } from "./text-box";

/** Stands for a value that is missing, before or after a change. */
export const NOTHING = "—";

export interface SummaryRow {
  label: string;
  /** A row with no value is left out, unless it had one before. */
  value: string;
  was?: string;
  note?: string;
  total?: boolean;
}

export interface Question {
  title: string;
  message?: string;
  rows?: SummaryRow[];
  warnings?: (string | false | undefined)[];
  confirmLabel?: string;
  /** A second way to confirm. */
  alternative?: { label: string; onChosen(): void };
  destructive?: boolean;
  /** A code or number that must be typed first. */
  typeToConfirm?: string;
  /** Only tells: there is nothing to confirm. */
  notice?: boolean;
}

interface Asked {
  id: number;
  question: Question;
  settle(confirmed: boolean): void;
}

const asked = createStore<Asked | undefined>(undefined);
let count = 0;

/** Shows the confirmation dialog. It resolves only once the dialog has gone, so the answer can open another. */
export function ask(question: Question) {
  Keyboard.dismiss();
  return new Promise<boolean>((settle) => asked.set({ id: count++, question, settle }));
}

export const useAsking = () => asked.use() !== undefined;

export const dismissQuestion = () => asked.set(undefined);

function SummaryLine({ label, value, was, note, total }: SummaryRow) {
  const changed = was !== undefined && (
    <Text figure muted>
      {was === NOTHING ? "" : `${was} → `}
      <Text strong variant={total ? "title" : "body"}>
        {value}
      </Text>
    </Text>
  );
  return <FactRow label={label} note={note} total={total} value={changed || value} />;
}

function QuestionDialog({ question, settle }: Asked) {
  const {
    title,
    message,
    rows = [],
    warnings = [],
    confirmLabel,
    alternative,
    typeToConfirm,
    destructive = !!typeToConfirm,
    notice,
  } = question;
  const t = useText(commonText);
  const [typed, setTyped] = useState("");
  const [answer] = useState({ confirmed: false });
  useEffect(() => () => settle(answer.confirmed), [settle, answer]);

  const allowed = typeToConfirm === undefined || normalizeCode(typed) === normalizeCode(typeToConfirm);
  const confirm = () => {
    answer.confirmed = true;
    dismissQuestion();
  };
  const actions = (
    <>
      <Button kind="outlined" label={notice ? t.close : t.cancel} onPress={dismissQuestion} />
      {alternative && (
        <Button
          grow
          kind="outlined"
          label={alternative.label}
          onPress={() => {
            alternative.onChosen();
            confirm();
          }}
        />
      )}
      {!notice && (
        <Button
          grow
          label={confirmLabel ?? (destructive ? t.delete : t.confirm)}
          destructive={destructive}
          disabled={!allowed}
          onPress={confirm}
        />
      )}
    </>
  );
  return (
    <Dialog title={title} onClose={dismissQuestion} actions={actions}>
      {message ? <Text>{message}</Text> : null}
      {warnings.map((warning) => (warning ? <Notice key={warning} tone="warning" text={warning} /> : null))}
      {rows.length > 0 && (
        <View>
          {rows
            .filter(({ value }) => value)
            .map((row, at) => (
              <SummaryLine key={at} {...row} />
            ))}
        </View>
      )}
      {typeToConfirm !== undefined && (
        <Labelled label={t.typeToDelete(typeToConfirm)}>
          <TextBox
            label={t.typeToDelete(typeToConfirm)}
            value={typed}
            onChangeText={setTyped}
            autoCapitalize="characters"
            onSubmitEditing={() => allowed && confirm()}
          />
        </Labelled>
      )}
    </Dialog>
  );
}

export function QuestionHost() {
  const current = asked.use();
  return current ? <QuestionDialog key={current.id} {...current} /> : null;
}
