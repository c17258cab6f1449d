import type { Capture } from "@game-meat/contract/capture-record";
import { captureRefusals } from "@game-meat/contract/captures";
import type { Organization } from "@game-meat/contract/organization";
import { type Recall, safetyRefusals } from "@game-meat/contract/safety";
import { RESTRICTION_NAMES, RESULT_NAMES, type RestrictionKind, TEST_NAMES, type Test } from "@game-meat/domain/safety";
import { formatKg, type Grams, type Yen } from "@game-meat/domain/units";
import { load } from "../../db/json";
import { columns, type Transaction } from "../../db/sql";
import { lockCaptures } from "../captures/queries";
import { rowSender } from "../notifications/push-sender";
import { organizationJson } from "../organization/queries";
import { priceGrading } from "../purchases/pricing";
import { storePurchase } from "../purchases/store";

interface NewRestriction {
  kind: RestrictionKind;
  reason: string;
  test?: Test;
  grams?: Grams;
  fromStock?: boolean;
  recall?: boolean;
}

export const restrict = (
  tx: Transaction,
  { id, hunter }: { id: string; hunter: { id: string } },
  restriction: NewRestriction,
) => tx`insert into restrictions ${columns({ ...restriction, captureId: id, hunterId: hunter.id })}`;

/** The result as a reason. A hold's own reason only says that the result was awaited. */
export async function positiveResult(tx: Transaction, test: Test | null) {
  const { language } = await load<Organization>(tx, organizationJson());
  const names = test && test !== "other" ? [TEST_NAMES[test], RESULT_NAMES.positive] : [RESULT_NAMES.positive];
  return names.map((name) => name[language]).join(" · ");
}

export async function turnAway(tx: Transaction, capture: Capture, reason: string) {
  await restrict(tx, capture, { kind: "refusal", reason });
  await rowSender(tx).send({ userId: capture.hunter.id, kind: "refused", captureId: capture.id, facts: { reason } });
}

/** What goes unpaid becomes a named deduction, so the hunter is told and documents show why. */
export async function condemn(
  tx: Transaction,
  capture: Capture,
  { reason, grams, deductYen }: { reason: string; grams?: Grams; deductYen?: Yen },
) {
  const { reception, purchase, butchering } = capture;
  if (!reception) throw captureRefusals.stage_not_reached();
  if (grams && grams > reception.carcassGrams)
    throw safetyRefusals.heavier_than_carcass({ weight: formatKg(reception.carcassGrams) });
  await restrict(tx, capture, {
    kind: "condemnation",
    reason,
    grams,
    fromStock: grams !== undefined && butchering !== null,
  });
  if (!deductYen) return;
  if (!purchase) throw captureRefusals.stage_not_reached();

  const { language } = await load<Organization>(tx, organizationJson());
  const adjustments = [...purchase.adjustments, { label: RESTRICTION_NAMES.condemnation[language], yen: -deductYen }];
  await storePurchase(
    tx,
    capture,
    await priceGrading(tx, capture, reception, { ...purchase, adjustments }),
    purchase.gradedAt,
  );
}

/** Holds what a recall reaches, once. Only the holds on its origins mark their lots as recalled. */
export async function holdAll(tx: Transaction, { origins, sameDay }: Recall, reason: string) {
  const ids = [...origins, ...sameDay].map(({ id }) => id);
  await lockCaptures(tx, ids);
  const holds = await tx<{ captureId: string; reason: string; recall: boolean }[]>`
    select capture_id, reason, recall from restrictions where capture_id = any(${ids}) and kind = 'hold' and closed_at is null`;
  for (const animal of [...origins, ...sameDay]) {
    const recall = origins.includes(animal);
    // A hold for something else does not count, since its result would release the animal.
    const held = holds.some((hold) => hold.captureId === animal.id && (recall ? hold.recall : hold.reason === reason));
    if (!held && animal.condition !== "condemned")
      await restrict(tx, animal, { kind: "hold", reason, test: "other", recall });
  }
}
