// The hunter's hand-over record, after the health ministry's guidelines for game meat. This one list drives the form,
// the API's shape, reception's warnings and the printed page. A question that was not answered is simply absent.
import type { Species } from "./animals";
import { formatInstant, type Instant } from "./calendar";
import type { Language, Wording } from "./wording";

export interface Question extends Wording {
  answers: Record<string, Wording> | "text" | "instant";
  /** The answer that rules out use as food. */
  unfitIf?: string;
  /** Asked only after a yes to this other question. */
  after?: string;
  /** A habit of the hunter's, which may be offered again. Findings about an animal never are. */
  usual?: boolean;
}

const FOUND = { no: { en: "No", ja: "なし" }, yes: { en: "Yes", ja: "あり" } };
const PLACES = {
  site: { en: "At the site", ja: "捕獲場所" },
  facility: { en: "At the facility", ja: "処理施設" },
  other: { en: "Elsewhere", ja: "その他" },
};
const other = { en: "Other", ja: "その他" };

const sign = (en: string, ja: string): Question => ({ en, ja, answers: FOUND, unfitIf: "yes" });

export const SIGNS = {
  gait: sign("Unsteady gait", "足取りがおぼつかない"),
  nervous: sign("Nervous signs or odd behaviour", "神経症状・異常な挙動"),
  deformity: sign("Deformity or lumps", "奇形・こぶ"),
  parasites: sign("Heavy external parasites", "外部寄生虫が著しい"),
  hairLoss: sign("Heavy hair loss", "脱毛が著しい"),
  thinness: sign("Severe thinness", "著しく痩せている"),
  wound: sign("A large wound", "大きな外傷"),
  abscesses: sign("Abscesses in many places", "多くの部位に膿瘍"),
  blisters: sign("Blisters or ulcers of mouth, tongue, udder or hooves", "口・舌・乳房・ひづめの水ぶくれやただれ"),
  diarrhoea: sign("Rump soiled by diarrhoea", "下痢で尻の周りが汚れている"),
  otherSign: sign("Any other clear abnormality", "その他の明らかな異常"),
};

const HAND_OVER = {
  licence: { en: "Licence number", ja: "狩猟免許番号", answers: "text", usual: true },
  health: {
    en: "Your health",
    ja: "捕獲者の健康状態",
    answers: { well: { en: "Well", ja: "良好" }, unwell: { en: "Unwell", ja: "不調" } },
  },
  weather: {
    en: "Weather",
    ja: "天候",
    answers: {
      fine: { en: "Fine", ja: "晴れ" },
      cloudy: { en: "Cloudy", ja: "曇り" },
      rain: { en: "Rain", ja: "雨" },
      snow: { en: "Snow", ja: "雪" },
    },
  },
  gear: {
    en: "Gear",
    ja: "猟具",
    answers: {
      boxTrap: { en: "Box trap", ja: "箱わな" },
      snare: { en: "Snare", ja: "くくりわな" },
      gun: { en: "Gun", ja: "銃" },
    },
    usual: true,
  },
  foundDead: sign("Found dead", "発見時に死亡していた"),
  struck: {
    en: "Where the bullet or snare struck",
    ja: "被弾・くくりわなの部位",
    answers: {
      headOrNeck: { en: "Head or neck", ja: "頭・首" },
      chest: { en: "Chest", ja: "胸" },
      abdomen: { en: "Shot in the abdomen", ja: "腹部に被弾" },
      leg: { en: "Leg", ja: "脚" },
      none: { en: "Nowhere", ja: "なし" },
    },
    unfitIf: "abdomen",
  },
  killing: {
    en: "How it was killed",
    ja: "止め刺しの方法",
    answers: {
      knife: { en: "Knife", ja: "刃物" },
      electric: { en: "Electric", ja: "電気" },
      gun: { en: "Gun", ja: "銃" },
      other,
    },
    usual: true,
  },
  killingSpot: {
    en: "Where on the body",
    ja: "止め刺しの部位",
    answers: {
      head: { en: "Head", ja: "頭" },
      neck: { en: "Neck", ja: "首" },
      chest: { en: "Chest", ja: "胸" },
      other,
    },
    usual: true,
  },
  injuries: { en: "Injuries", ja: "損傷", answers: FOUND },
  bled: { en: "Bled", ja: "放血", answers: FOUND, usual: true },
  bledAt: { en: "Bled at", ja: "放血の日時", answers: "instant", after: "bled" },
  bleeding: {
    en: "How it was bled",
    ja: "放血の方法",
    answers: { neck: { en: "Neck artery", ja: "頸動脈" }, chest: { en: "Chest", ja: "胸部" }, other },
    after: "bled",
    usual: true,
  },
  bleedingPlace: { en: "Where it was bled", ja: "放血の場所", answers: PLACES, after: "bled", usual: true },
  feverish: { en: "Abnormal body temperature", ja: "体温の異常", answers: FOUND },
  gutted: { en: "Gutted", ja: "内臓摘出", answers: FOUND, usual: true },
  gutting: {
    en: "How it was gutted",
    ja: "内臓摘出の方法",
    answers: { hung: { en: "Hung", ja: "吊り下げて" }, onSheet: { en: "On a sheet", ja: "シートの上で" }, other },
    after: "gutted",
    usual: true,
  },
  guttingPlace: { en: "Where it was gutted", ja: "内臓摘出の場所", answers: PLACES, after: "gutted", usual: true },
  abnormalOrgans: { en: "Abnormal organs or smell", ja: "内臓・臭気の異常", answers: FOUND, after: "gutted" },
  gutLeak: sign("Leaked gut contents", "消化管内容物の漏出"),
  cooled: { en: "Cooled in transit", ja: "運搬時の冷却", answers: FOUND, usual: true },
  cooledFrom: { en: "Cooled from", ja: "冷却の開始日時", answers: "instant", after: "cooled" },
  cooling: {
    en: "How it was cooled",
    ja: "冷却の方法",
    answers: { ice: { en: "Ice", ja: "氷・保冷剤" }, vehicle: { en: "Refrigerated vehicle", ja: "保冷車" }, other },
    after: "cooled",
    usual: true,
  },
} satisfies Record<string, Question>;

export type QuestionKey = keyof typeof SIGNS | keyof typeof HAND_OVER;
export type Hygiene = Partial<Record<QuestionKey, string>>;

export const QUESTIONS = Object.entries<Question>({ ...SIGNS, ...HAND_OVER }) as [QuestionKey, Question][];

export const questionsFor = (hygiene: Hygiene) =>
  QUESTIONS.filter(([, { after }]) => !after || hygiene[after as QuestionKey] === "yes");

const keeping = (hygiene: Hygiene, wanted: (question: Question) => unknown): Hygiene =>
  Object.fromEntries(
    questionsFor(hygiene).flatMap(([key, question]) => (hygiene[key] && wanted(question) ? [[key, hygiene[key]]] : [])),
  );

/** Drops blanks, and answers to questions that no longer apply. */
export const answered = (hygiene: Hygiene) => keeping(hygiene, () => true);

export const usualAnswers = (hygiene: Hygiene) => keeping(hygiene, ({ usual }) => usual);

export const NO_SIGNS: Hygiene = Object.fromEntries(Object.keys(SIGNS).map((key) => [key, "no"]));

export const unanswered = (hygiene: Hygiene) => questionsFor(hygiene).filter(([key]) => !hygiene[key]);

export function answerInWords({ answers }: Question, answer: string | undefined, language: Language) {
  if (!answer || answers === "text") return answer ?? "";
  return answers === "instant" ? formatInstant(answer, language) : (answers[answer]?.[language] ?? "");
}

/** The findings that rule out use as food, in words. */
export const unfitFindings = (hygiene: Hygiene, language: Language) =>
  QUESTIONS.filter(([key, { unfitIf }]) => unfitIf && hygiene[key] === unfitIf).map(([key, question]) =>
    question.unfitIf === "yes" ? question[language] : answerInWords(question, hygiene[key], language),
  );

export function sinceBleeding({ bledAt }: Hygiene, until: Instant, language: Language) {
  const minutes = bledAt ? Math.floor((Date.parse(until) - Date.parse(bledAt)) / 60_000) : Number.NaN;
  if (!(minutes >= 0)) return "";
  const [hours, rest] = [Math.floor(minutes / 60), minutes % 60];
  return language === "ja" ? `${hours}時間${rest}分` : `${hours} h ${rest} min`;
}

/** The temperatures, in tenths of a degree, from which the industry's HACCP handbook suspects a fever. */
const FEVER_FROM: Partial<Record<Species, number>> = { boar: 420, deer: 400 };

export const suggestsFever = (species: Species, tenths: number) =>
  tenths >= (FEVER_FROM[species] ?? Number.POSITIVE_INFINITY);
