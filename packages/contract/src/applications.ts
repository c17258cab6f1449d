import { route } from "./core/route";
import { filledText, text } from "./core/shapes";
import { email } from "./users";

export const applicationsApi = {
  apply: route({
    method: "POST",
    path: "/applications",
    roles: "public",
    summary: "Apply for a contract as a new processor. It creates no account",
    body: {
      name: filledText(100),
      contactName: filledText(100),
      email,
      "phone?": text(30),
      "address?": text(200),
      "message?": text(2000),
    },
  }),
};
