import { commonRefusals } from "@game-meat/contract/core/common-refusals";
import { type ImportProblem, type importsApi, MAX_IMPORT_BYTES } from "@game-meat/contract/imports";
import Download from "lucide-react-native/icons/download";
import Upload from "lucide-react-native/icons/upload";
import { fetchFile } from "../../api/files";
import { defineText, useLanguage, useText } from "../../i18n/language";
import { pickFile } from "../../platform/pick-file";
import { Button } from "../../ui/button";
import { Row } from "../../ui/layout";
import { Notice } from "../../ui/notice";
import { Text } from "../../ui/text";
import { toastError } from "../../ui/toast";

const text = defineText({
  en: {
    choose: "Import xlsx or CSV",
    template: "Template",
    problems: (count: number) => `Mend these in the file, then choose it again (${count})`,
    at: (row: number, column: string) => `Row ${row}${column && `, ${column}`}`,
  },
  ja: {
    choose: "Excel・CSV を読み込む",
    template: "ひな形",
    problems: (count) => `次の${count}件をファイルで直してから、もう一度読み込んでください`,
    at: (row, column) => `${row}行目${column && `「${column}」`}`,
  },
});

const MOST_SHOWN = 100;

interface FileButtonsProps {
  template: typeof importsApi.huntersTemplate | typeof importsApi.pricesTemplate;
  onFile(bytes: Uint8Array): Promise<unknown>;
}

export function FileButtons({ template, onFile }: FileButtonsProps) {
  const t = useText(text);
  const language = useLanguage();
  async function choose() {
    const bytes = (await pickFile())?.bytes;
    if (bytes && bytes.length > MAX_IMPORT_BYTES)
      toastError(commonRefusals.too_large({ limit: `${MAX_IMPORT_BYTES / 2 ** 20} MB` }).messageIn(language));
    else if (bytes) await onFile(bytes);
  }
  return (
    <Row wrap gap="sm">
      <Button kind="outlined" icon={Upload} label={t.choose} needsNetwork onPress={choose} />
      <Button kind="quiet" icon={Download} label={t.template} needsNetwork onPress={() => fetchFile(template, {})} />
    </Row>
  );
}

export function ImportProblems({ errors }: { errors: ImportProblem[] }) {
  const t = useText(text);
  if (errors.length === 0) return null;
  return (
    <Notice tone="danger" text={t.problems(errors.length)}>
      {errors.slice(0, MOST_SHOWN).map(({ row, column, message }) => (
        <Text key={`${row} ${column} ${message}`}>
          <Text strong>{t.at(row, column)}</Text>
          {`: ${message}`}
        </Text>
      ))}
    </Notice>
  );
}
