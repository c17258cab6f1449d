import { type PartType, pricesApi, type Rank } from "@game-meat/contract/prices";
import { MEAT_USE_NAMES, type Species } from "@game-meat/domain/animals";
import { call } from "../../api/client";
import { CheckField, ChoiceField, TextField } from "../../forms/fields";
import { FormDialog } from "../../forms/form-dialog";
import { useRecordForm } from "../../forms/use-record-form";
import { commonText } from "../../i18n/common-text";
import { defineText, useLanguage, useText } from "../../i18n/language";
import { choicesOf } from "../../ui/chips";
import { priceText } from "./text";

export const catalogueText = defineText({
  en: {
    active: "In use",
    retired: "Retired",
    status: "Status",
    retireHint: "Untick to retire it. Old records keep showing it.",
    useHint: "Decides the tax rate. Fixed once the rank has been used.",
  },
  ja: {
    active: "使用中",
    retired: "使用停止",
    status: "状態",
    retireHint: "チェックを外すと使用停止になります。過去の記録には残ります。",
    useHint: "消費税率が決まります。格付けに使った後は変更できません。",
  },
});

const useWords = () => ({ ...useText(commonText), ...useText(priceText), ...useText(catalogueText) });

export function RankForm({ rank, onClose }: { rank?: Rank; onClose(): void }) {
  const t = useWords();
  const language = useLanguage();
  const update = (id: string, body: Partial<Rank>, key: string) =>
    call(pricesApi.updateRank, { params: { id }, body }, key);
  const form = useRecordForm({
    route: pricesApi.createRank,
    draft: `rank ${rank?.id ?? "new"}`,
    initial: {
      revision: rank?.revision,
      name: rank?.name ?? "",
      criteria: rank?.criteria ?? "",
      use: rank?.use ?? "food",
      active: rank?.active ?? true,
    },
    request: (body) => ({ body }),
    confirm: {
      title: t.confirmSave,
      summary: ({ name, criteria, use, active }) => [
        { label: t.name, value: name },
        { label: t.criteria, value: criteria },
        { label: t.use, value: MEAT_USE_NAMES[use][language] },
        { label: t.status, value: active ? t.active : t.retired },
      ],
    },
    send: rank && (({ body }, key) => update(rank.id, body, key)),
    correctSaved: rank ? undefined : ({ id }, { body }, key) => update(id, body, key),
    onSaved: onClose,
  });
  return (
    <FormDialog form={form} title={t.rank} onClose={onClose}>
      <TextField form={form} name="name" label={t.name} />
      <TextField form={form} name="criteria" label={t.criteria} multiline />
      <ChoiceField
        form={form}
        name="use"
        label={t.use}
        hint={t.useHint}
        choices={choicesOf(MEAT_USE_NAMES, language)}
      />
      {rank && <CheckField form={form} name="active" label={t.active} hint={t.retireHint} />}
    </FormDialog>
  );
}

export function PartForm({ part, species, onClose }: { part?: PartType; species: Species; onClose(): void }) {
  const t = useWords();
  const update = (id: string, body: Partial<PartType>, key: string) =>
    call(pricesApi.updatePartType, { params: { id }, body }, key);
  const form = useRecordForm({
    route: pricesApi.createPartType,
    draft: `part ${part?.id ?? species}`,
    initial: { revision: part?.revision, name: part?.name ?? "", active: part?.active ?? true },
    request: (values) => ({ body: { ...values, species } }),
    confirm: {
      title: t.confirmSave,
      summary: ({ name, active }) => [
        { label: t.name, value: name },
        { label: t.status, value: active ? t.active : t.retired },
      ],
    },
    send: part && (({ body }, key) => update(part.id, body, key)),
    correctSaved: part ? undefined : ({ id }, { body }, key) => update(id, body, key),
    onSaved: onClose,
  });
  return (
    <FormDialog form={form} title={t.part} onClose={onClose}>
      <TextField form={form} name="name" label={t.name} />
      {part && <CheckField form={form} name="active" label={t.active} hint={t.retireHint} />}
    </FormDialog>
  );
}
