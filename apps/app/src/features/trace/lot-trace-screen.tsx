import { traceApi } from "@game-meat/contract/trace";
import { useRead } from "../../api/reads";
import type { Params } from "../../navigation/screens";
import { ChainScreen } from "./chain";

export default function LotTraceScreen({ id }: Params<"LotTrace">) {
  return <ChainScreen id={id} read={useRead(traceApi.ofLot, { params: { id } })} />;
}
