import type { Capture } from "@game-meat/contract/capture-record";
import { type LotSummary, lotsApi } from "@game-meat/contract/lots";
import { receptionRefusals, receptionsApi } from "@game-meat/contract/receptions";
import { parseCode } from "@game-meat/domain/codes";
import { readScan } from "@game-meat/domain/scans";
import type { Language } from "@game-meat/domain/wording";
import { call } from "../../api/client";
import { ApiError } from "../../api/http";

type Found = { problem: string } | { lot: LotSummary } | { capture: Capture; byTag: boolean };

/** What a hunter's QR code, a tag, a tag's number or a lot's label stands for. */
export async function lookUp(scanned: string, language: Language): Promise<Found> {
  const scan = readScan(scanned);
  const unknown = { problem: receptionRefusals.unknown_code.definition[language] };
  try {
    if ("lotCode" in scan) {
      const [lot] = (await call(lotsApi.list, { query: { search: scanned } })).items;
      return lot ? { lot } : unknown;
    }
    if ("tagNumber" in scan)
      return { capture: await call(receptionsApi.byTag, { query: { number: scan.tagNumber } }), byTag: true };
    const code = parseCode("tagOf" in scan ? scan.tagOf : scan.code);
    if (code.problem) return { problem: code.problem[language] };
    return { capture: await call(receptionsApi.lookUp, { query: { code: code.value } }), byTag: "tagOf" in scan };
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    return error.code === "not_found" ? unknown : { problem: error.message };
  }
}
