import { captureRefusals } from "@game-meat/contract/captures";
import { type PartType, pricesApi } from "@game-meat/contract/prices";
import { japanDay } from "@game-meat/domain/calendar";
import { isRefused } from "@game-meat/domain/price";
import { formatYen } from "@game-meat/domain/units";
import { createContext, type ReactNode, useContext, useDeferredValue } from "react";
import { together, useRead } from "../../api/reads";
import { useMay } from "../../api/session";
import { CheckField, ChoiceField } from "../../forms/fields";
import { FormScreen } from "../../forms/form-screen";
import { useGoOn } from "../../forms/use-go-on";
import { useWeightKeys } from "../../forms/weight-keys";
import { useLanguage, useText } from "../../i18n/language";
import type { Params } from "../../navigation/screens";
import { goTo, useNavigate } from "../../navigation/use-navigate";
import { Section } from "../../ui/layout";
import { Notice } from "../../ui/notice";
import { RunningTotal } from "../../ui/running-total";
import { LoadedScreen, Screen } from "../../ui/screen";
import { Empty } from "../../ui/states";
import { AnimalHeading } from "../captures/animal-heading";
import { captureText } from "../captures/text";
import { useCapture } from "../captures/use-capture";
import { Restrictions } from "../safety/restrictions";
import { AdjustmentFields } from "./adjustment-fields";
import { PartWeightRow } from "./part-weight-row";
import { gradingText } from "./text";
import { explainRefusal, type GradingContext, useGradingForm } from "./use-grading-form";

const Footer = createContext<ReactNode>(null);
const LiveFooter = () => useContext(Footer);

function NoPricesNotice({ capture: { reception } }: Pick<GradingContext, "capture">) {
  const t = useText(gradingText);
  const from = reception ? japanDay(reception.receivedAt) : undefined;
  const enter = { label: t.enterPrices, onPress: () => goTo("EditPrices", { from }) };
  return <Notice tone="warning" text={t.noPrices} action={useMay(pricesApi.createVersion) ? enter : undefined} />;
}

function GradingForm(context: GradingContext) {
  const { capture, own } = context;
  const t = { ...useText(captureText), ...useText(gradingText) };
  const language = useLanguage();
  const { returnTo, startAt } = useNavigate();
  const goOn = useGoOn(t.goOn);
  const { form, partTypes, terms, quote } = useGradingForm(context, () =>
    goOn.wanted() ? startAt("Scan") : returnTo("Capture", { id: capture.id }),
  );
  const { rankId, basis } = form.values;

  const shownParts = partTypes.filter(({ wholeCarcass }) => wholeCarcass === (basis === "whole"));
  const weighed = basis === "parts" ? shownParts : [];
  const { toggle, keys, fieldProps } = useWeightKeys(
    form,
    weighed.map(({ id }) => `weights.${id}` as const),
  );
  const ranks = own.ranks.filter(({ id, active }) => active || id === capture.purchase?.rankId);
  const priced = isRefused(quote) ? undefined : quote;

  function priceOf({ id }: PartType) {
    if (!rankId) return undefined;
    const cell = terms.prices.find((price) => price.rankId === rankId && price.partTypeId === id);
    const line = priced?.lines.find(({ partTypeId }) => partTypeId === id);
    return cell ? `${formatYen(cell.yenPerKg)}/kg${line ? ` → ${formatYen(line.lineYen)}` : ""}` : t.noPrice;
  }

  const breakdown =
    priced &&
    `${t.subtotal} ${formatYen(priced.subtotalYen)} · ${t.tax(priced.taxPercent)} ${formatYen(priced.taxYen)}`;
  const footer = (
    <>
      {keys}
      {isRefused(quote) && rankId && !form.problem ? (
        <Notice tone="warning" text={explainRefusal(quote)[language]} />
      ) : null}
      <RunningTotal label={t.total} note={breakdown} figure={priced ? formatYen(priced.totalYen) : "—"} />
    </>
  );
  // A key redraws its own box and the footer at once. The rest follows when there is time.
  const screen = useDeferredValue(
    <FormScreen
      form={form}
      actions={toggle}
      footer={<LiveFooter />}
      alternative={!capture.purchase && goOn.button(form)}
    >
      <AnimalHeading capture={capture} />
      <Restrictions capture={capture} />
      {!terms.version && <NoPricesNotice capture={capture} />}
      <ChoiceField
        form={form}
        name="rankId"
        label={t.rank}
        hint={ranks.find(({ id }) => id === rankId)?.criteria}
        choices={ranks.map(({ id, name }) => ({ value: id, label: name }))}
      />
      {partTypes.some(({ wholeCarcass }) => wholeCarcass) && (
        <ChoiceField
          form={form}
          name="basis"
          label={t.basis}
          hint={basis === "whole" && shownParts[0] ? priceOf(shownParts[0]) : undefined}
          choices={(["parts", "whole"] as const).map((value) => ({ value, label: t[value] }))}
        />
      )}
      {weighed.length > 0 && (
        <Section title={t.weights}>
          {weighed.map((part) => (
            <PartWeightRow
              key={part.id}
              form={form}
              name={`weights.${part.id}`}
              label={part.name}
              hint={priceOf(part)}
              {...fieldProps(`weights.${part.id}`)}
            />
          ))}
        </Section>
      )}
      <AdjustmentFields form={form} />
      {capture.purchase && <CheckField form={form} name="reprice" label={t.reprice} hint={t.repriceHint} />}
    </FormScreen>,
  );
  return <Footer value={footer}>{screen}</Footer>;
}

export default function GradingScreen({ id }: Params<"Grading">) {
  const language = useLanguage();
  const animal = useCapture(id);
  const { reception, purchase } = animal.data ?? {};
  const on = reception && japanDay(reception.receivedAt);
  const current = useRead(pricesApi.list, on ? { query: { on } } : null, { keepPreviousData: true });
  const own = useRead(pricesApi.list, on ? { query: { on, versionId: purchase?.priceVersionId } } : null, {
    keepPreviousData: true,
  });

  if (reception === null)
    return (
      <Screen>
        <Empty title={captureRefusals.stage_not_reached.definition[language]} />
      </Screen>
    );
  return (
    <LoadedScreen read={together(animal, own, current)}>
      {([capture, ownTerms, currentTerms]) => <GradingForm capture={capture} own={ownTerms} current={currentTerms} />}
    </LoadedScreen>
  );
}
