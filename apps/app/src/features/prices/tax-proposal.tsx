import { pricesApi } from "@game-meat/contract/prices";
import { formatDay, japanDay } from "@game-meat/domain/calendar";
import { PROPOSED_FOOD_RATE } from "@game-meat/domain/tax";
import { useRead } from "../../api/reads";
import { perform } from "../../forms/perform";
import { commonText } from "../../i18n/common-text";
import { defineText, useLanguage, useText } from "../../i18n/language";
import { Button } from "../../ui/button";
import { Row } from "../../ui/layout";
import { Notice } from "../../ui/notice";
import { Text } from "../../ui/text";

const { percent, percentAfter, from, to } = PROPOSED_FOOD_RATE;

const text = defineText({
  en: {
    proposal: (start: string, end: string) =>
      `The government has proposed taxing food at ${percent}% from ${start} to ${end}. Ask your accountant whether it has become law. Until you accept it, food stays at ${percentAfter}%.`,
    accepted: `Apply ${percent}%`,
    dismissed: `Stay at ${percentAfter}%`,
    chosen: (answer: string) => `Your answer: ${answer}`,
    later: "You can change this under Ranks and prices → Tax rates.",
  },
  ja: {
    proposal: (start, end) =>
      `${start}から${end}まで、食品の消費税率を${percent}%にする案が政府から出ています。成立したかどうかは税理士にご確認ください。適用を選ぶまでは${percentAfter}%のままです。`,
    accepted: `${percent}%を適用する`,
    dismissed: `${percentAfter}%のままにする`,
    chosen: (answer) => `現在の選択：${answer}`,
    later: "「ランクと単価」の「消費税率」で、あとから変更できます。",
  },
});

/** Asks until it is answered. With `always`, it also shows the answer and lets it be changed. */
export function TaxProposalNotice({ always }: { always?: boolean }) {
  const t = { ...useText(commonText), ...useText(text) };
  const language = useLanguage();
  const answered = useRead(pricesApi.taxRates, {}).data?.proposalAnswer;
  if (answered === undefined || (answered && !always) || japanDay(Date.now()) > to) return null;

  const choose = (answer: "accepted" | "dismissed") =>
    perform(
      pricesApi.answerProposal,
      { body: { answer } },
      { confirm: { title: t[answer], message: t.later }, doneMessage: t.saved },
    );
  return (
    <Notice text={t.proposal(formatDay(from, language), formatDay(to, language))}>
      {answered && <Text strong>{t.chosen(t[answered])}</Text>}
      <Row wrap gap="sm">
        {(["accepted", "dismissed"] as const).map(
          (answer) =>
            answer !== answered && (
              <Button key={answer} kind="outlined" label={t[answer]} needsNetwork onPress={() => choose(answer)} />
            ),
        )}
      </Row>
    </Notice>
  );
}
