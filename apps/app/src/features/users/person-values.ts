import type { User } from "@game-meat/contract/users";
import { formatDay } from "@game-meat/domain/calendar";
import { ROLE_NAMES, type Role } from "@game-meat/domain/roles";
import type { Language } from "@game-meat/domain/wording";
import type { Take } from "../../forms/check-request";
import { failsCheckDigit, registrationText, takeRegistrationNumber } from "../../forms/registration";
import { personText } from "./text";

export const valuesOfPerson = (person: Partial<User> & { role: Role }) => ({
  revision: person.revision,
  role: person.role,
  displayName: person.displayName ?? "",
  kana: person.kana ?? "",
  loginId: person.loginId ?? "",
  email: person.email ?? "",
  phone: person.phone ?? "",
  address: person.address ?? "",
  invoiceRegNo: person.invoiceRegNo ?? "",
  registeredFrom: person.registeredFrom ?? "",
  registeredTo: person.registeredTo ?? "",
});

export type PersonValues = ReturnType<typeof valuesOfPerson>;

export function personBody(values: PersonValues, take: Take) {
  const invoiceRegNo = takeRegistrationNumber(values.invoiceRegNo, take);
  return {
    ...values,
    loginId: values.loginId.trim(),
    email: values.email.trim() || null,
    phone: values.phone.trim() || null,
    invoiceRegNo,
    registeredFrom: (invoiceRegNo && values.registeredFrom) || null,
    registeredTo: (invoiceRegNo && values.registeredTo) || null,
  };
}

export function personRows(values: PersonValues, language: Language) {
  const t = { ...personText[language], ...registrationText[language] };
  const typed = ["displayName", "kana", "loginId", "email", "phone", "address", "invoiceRegNo"] as const;
  return [
    { label: t.role, value: ROLE_NAMES[values.role][language] },
    ...typed.map((name) => ({ label: t[name], value: values[name] })),
    ...(["registeredFrom", "registeredTo"] as const).map((name) => ({
      label: t[name],
      value: values.invoiceRegNo && values[name] && formatDay(values[name], language),
    })),
  ];
}

export const confirmPerson = (title: string, language: Language) => ({
  title,
  summary: (values: PersonValues) => personRows(values, language),
  review: (_: PersonValues, { body }: { body?: { invoiceRegNo?: string | null } }) => ({
    warnings: [failsCheckDigit(body?.invoiceRegNo) && registrationText[language].checkDigit],
  }),
});
