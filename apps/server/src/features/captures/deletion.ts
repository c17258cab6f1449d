import type { Capture } from "@game-meat/contract/capture-record";
import { captureRefusals } from "@game-meat/contract/captures";
import { commonRefusals } from "@game-meat/contract/core/common-refusals";
import { normalizeCode } from "@game-meat/domain/codes";
import { listed, type Wording } from "@game-meat/domain/wording";
import type { Transaction } from "../../db/sql";

const STAGES = ["capture", "reception", "purchase", "butchering"] as const;
type Stage = (typeof STAGES)[number];

const STAGE_NAMES = {
  reception: { en: "the reception", ja: "受入" },
  purchase: { en: "the purchase", ja: "買取（格付け）" },
  butchering: { en: "the butchering", ja: "解体" },
};

/** An administrator proves which record they mean by typing its code or number. */
export function requireConfirmation(typed: string | undefined, expected: string) {
  if (normalizeCode(typed ?? "") !== normalizeCode(expected)) throw commonRefusals.wrong_confirmation({ expected });
}

export const blockedBy = (obstacles: Wording[]) => captureRefusals.stage_in_use({ obstacles: listed(obstacles) });

/** Everything that rests on a stage, in the order that it would have to be deleted. */
async function obstaclesTo(tx: Transaction, capture: Capture, stage: Stage): Promise<Wording[]> {
  const lots = await tx<{ number: string }[]>`
    select l.number from lot_sources s join lots l on l.id = s.lot_id where s.capture_id = ${capture.id} order by l.number`;
  const documents = await tx<{ number: string }[]>`
    select d.number from document_items i join documents d on d.id = i.document_id
    where i.capture_id = ${capture.id} and i.live and ${stage !== "butchering"} order by d.number`;
  const later = STAGES.slice(STAGES.indexOf(stage) + 1) as (keyof typeof STAGE_NAMES)[];
  return [
    ...lots.map(({ number }) => ({ en: `lot ${number}`, ja: `ロット ${number}` })),
    ...documents.map(({ number }) => ({ en: `document ${number}`, ja: `書類 ${number}` })),
    ...later
      .filter((name) => capture[name])
      .map((name) => STAGE_NAMES[name])
      .reverse(),
  ];
}

/** Throws unless the stage exists, the code was typed and nothing is in the way. */
export async function approveDeletion(tx: Transaction, capture: Capture, stage: Stage, typed: string | undefined) {
  if (stage !== "capture" && !capture[stage]) throw commonRefusals.not_found();
  requireConfirmation(typed, capture.code);
  const obstacles = await obstaclesTo(tx, capture, stage);
  if (obstacles.length > 0) throw blockedBy(obstacles);
}
