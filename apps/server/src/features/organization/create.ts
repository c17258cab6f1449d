import type { Language } from "@game-meat/domain/wording";
import { columns, found, type Transaction } from "../../db/sql";
import { addStarterCatalogue } from "../prices/starters";

interface NewOrganization {
  name: string;
  language: Language;
  address?: string;
  phone?: string;
  /** Its first administrator. */
  displayName: string;
  loginId: string;
}

/** A contracted processor, ready for its prices. Runs as the system. */
export async function createOrganization(
  tx: Transaction,
  { name, language, address, phone, displayName, loginId }: NewOrganization,
) {
  const { id: orgId } = found(
    await tx<{ id: string }[]>`insert into organizations ${columns({ name, language, address, phone })} returning id`,
  );
  const { id: adminId } = found(
    await tx<{ id: string }[]>`insert into users ${tx({ orgId, role: "admin", displayName, loginId })} returning id`,
  );
  await addStarterCatalogue(tx, orgId, language);
  return { orgId, adminId };
}
