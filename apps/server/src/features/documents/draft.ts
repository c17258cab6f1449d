import { type DocumentRequest, documentRefusals } from "@game-meat/contract/documents";
import type { Organization } from "@game-meat/contract/organization";
import type { User } from "@game-meat/contract/users";
import { addDays, japanDay, type Period } from "@game-meat/domain/calendar";
import {
  CONFIRMATION_DAYS,
  type Delivery,
  type DocumentContent,
  deductibleOf,
  taxesOf,
  totalOf,
} from "@game-meat/domain/documents/content";
import { isRegisteredOn } from "@game-meat/domain/registration";
import { load } from "../../db/json";
import type { Transaction } from "../../db/sql";
import { organizationJson } from "../organization/queries";
import { lockMoney } from "../payments/ledger";
import { userJson } from "../users/queries";
import { gatherDeliveries } from "./deliveries";
import { moneyToReceipt } from "./receipts";

/** Before, during and after the hunter's registration: an invoice is qualified or not as a whole. */
function splitAtRegistration(deliveries: Delivery[], hunter: User) {
  const stretchOf = ({ receivedOn }: Delivery) =>
    isRegisteredOn(hunter, receivedOn) ? 1 : hunter.registeredTo && receivedOn > hunter.registeredTo ? 2 : 0;
  return [0, 1, 2]
    .map((stretch) => deliveries.filter((each) => stretchOf(each) === stretch))
    .filter((group) => group.length > 0);
}

/** Works out what issuing would give. A preview runs this too, and rolls back any payment that it recorded. */
export async function draftDocuments(
  tx: Transaction,
  request: DocumentRequest,
  replaced?: { id: string; period: Period | null },
) {
  const { type, periodFrom, periodTo } = request;
  await lockMoney(tx);
  const { hunterId, deliveries: gathered, allInvoiced, ungraded } = await gatherDeliveries(tx, request);
  const hunter = await load<User>(tx, userJson(hunterId));
  const { name, address, phone, invoiceRegNo, language } = await load<Organization>(tx, organizationJson());
  if (type === "invoice" && !invoiceRegNo) throw documentRefusals.registration_missing();
  if (allInvoiced) throw documentRefusals.already_invoiced();

  const receipt =
    type === "receipt" ? await moneyToReceipt(tx, hunterId, gathered, request.pay, replaced?.id) : undefined;
  const all = receipt?.deliveries ?? gathered;
  const issuedOn = japanDay(Date.now());

  const contents = (type === "invoice" ? splitAtRegistration(all, hunter) : [all])
    .filter((group) => group.length > 0)
    .map((deliveries): DocumentContent => {
      const registered = deliveries.every(({ receivedOn }) => isRegisteredOn(hunter, receivedOn));
      const taxes = taxesOf(type, deliveries);
      return {
        type,
        language,
        issuedOn,
        deliveries,
        taxes,
        number: null,
        supersedes: null,
        period: replaced?.period ?? (periodFrom && periodTo ? { from: periodFrom, to: periodTo } : null),
        buyer: { name, address, phone, invoiceRegNo },
        seller: {
          name: hunter.displayName,
          address: hunter.address,
          phone: hunter.phone ?? "",
          invoiceRegNo: registered ? hunter.invoiceRegNo : null,
        },
        totalYen: totalOf(taxes),
        payments: receipt?.payments,
        ...(type === "invoice" && {
          confirmBy: addDays(issuedOn, CONFIRMATION_DAYS),
          deductible: registered ? undefined : deductibleOf(deliveries),
        }),
      };
    });

  const dueYen = receipt?.dueYen ?? 0;
  function whyEmpty() {
    if (gathered.length === 0) return documentRefusals.empty_period();
    if (replaced) return documentRefusals.receipt_emptied();
    return dueYen > 0 ? documentRefusals.nothing_paid({ dueYen }) : documentRefusals.already_receipted();
  }
  return { hunterId, contents, receiptLines: receipt?.lines ?? [], dueYen, ungraded, whyEmpty };
}

export type Draft = Awaited<ReturnType<typeof draftDocuments>>;
