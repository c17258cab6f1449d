import { STAFF } from "@game-meat/domain/roles";
import { capture } from "./capture-record";
import { route } from "./core/route";
import { type Infer, listOf, object } from "./core/shapes";
import { lot } from "./lots";

const chain = object({ animals: listOf(capture), lots: listOf(lot) });
export type Chain = Infer<typeof chain>;

export const traceApi = {
  ofCapture: route({
    method: "GET",
    path: "/captures/:id/trace",
    roles: STAFF,
    summary: "An animal, with the lots and shipments that came of it",
    reply: chain,
  }),
  ofLot: route({
    method: "GET",
    path: "/lots/:id/trace",
    roles: STAFF,
    summary: "A lot and its shipments, with the animals that went into it",
    reply: chain,
  }),
};
