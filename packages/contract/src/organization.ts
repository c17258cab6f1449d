import { ADMINS, EVERYONE } from "@game-meat/domain/roles";
import { LANGUAGES } from "@game-meat/domain/wording";
import { route } from "./core/route";
import {
  filledText,
  type Infer,
  id,
  listOf,
  nullable,
  object,
  oneOf,
  registrationNumber,
  revision,
  text,
} from "./core/shapes";

const organization = object({
  id,
  revision,
  name: "string",
  address: "string",
  phone: "string",
  invoiceRegNo: "string | null",
  /** The language of its documents. */
  language: oneOf(LANGUAGES),
  /** The places that hunters choose from. */
  municipalities: "string[]",
});
export type Organization = Infer<typeof organization>;

export const organizationApi = {
  get: route({
    method: "GET",
    path: "/organization",
    roles: EVERYONE,
    summary: "Read one's own processor",
    reply: organization,
  }),
  update: route({
    method: "PATCH",
    path: "/organization",
    roles: ADMINS,
    summary: "Edit the processor's details",
    body: {
      "name?": filledText(100),
      "address?": text(200),
      "phone?": text(30),
      "invoiceRegNo?": nullable(registrationNumber),
      "language?": oneOf(LANGUAGES),
      "municipalities?": listOf(filledText(50), { max: 100 }),
      "revision?": revision,
    },
    reply: organization,
  }),
};
