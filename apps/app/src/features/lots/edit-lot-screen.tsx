import { type Lot, lotsApi } from "@game-meat/contract/lots";
import { call } from "../../api/client";
import { useRead } from "../../api/reads";
import { FormScreen } from "../../forms/form-screen";
import { useRecordForm } from "../../forms/use-record-form";
import { commonText } from "../../i18n/common-text";
import { useLanguage, useText } from "../../i18n/language";
import type { Params } from "../../navigation/screens";
import { useNavigate } from "../../navigation/use-navigate";
import { LoadedScreen } from "../../ui/screen";
import { LabelFields } from "./label-fields";
import { LotFields } from "./lot-fields";
import { type LotsValues, lotBody, lotRows, valuesOfLot } from "./lot-values";

function EditLotForm({ lot, labelOnly }: { lot: Lot; labelOnly: boolean }) {
  const t = useText(commonText);
  const language = useLanguage();
  const { back } = useNavigate();
  const form = useRecordForm({
    // Checked as a batch of one, so that each problem finds its field.
    route: lotsApi.createMany,
    draft: `lot ${lot.id}`,
    initial: { revision: lot.revision, lots: [valuesOfLot(lot, language)] } as LotsValues,
    request: ({ lots }, take) => ({ body: { lots: lots.map((each, at) => lotBody(each, at, take)) } }),
    confirm: { title: t.confirmCorrection, summary: ({ lots }) => lots.flatMap((each) => lotRows(each, language)) },
    send: async ({ body }, key, { revision }) => ({
      items: await Promise.all(
        body.lots.map((fields) =>
          call(lotsApi.correct, { params: { id: lot.id }, body: { ...fields, revision } }, key),
        ),
      ),
      nextCursor: null,
    }),
    onSaved: back,
  });
  return (
    <FormScreen form={form} title={labelOnly ? lot.productName : lot.number}>
      {labelOnly ? <LabelFields form={form} at={0} /> : <LotFields form={form} at={0} />}
    </FormScreen>
  );
}

export default function EditLotScreen({ id, only }: Params<"EditLot">) {
  return (
    <LoadedScreen read={useRead(lotsApi.get, { params: { id } })}>
      {(lot) => <EditLotForm lot={lot} labelOnly={only === "label"} />}
    </LoadedScreen>
  );
}
