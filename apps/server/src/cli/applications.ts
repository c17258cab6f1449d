import { formatInstant } from "@game-meat/domain/calendar";
import { Command } from "commander";
import { asSystem } from "../db/database";
import type { Transaction } from "../db/sql";
import { createInvite, showInvite } from "../features/auth/invites";
import { createOrganization } from "../features/organization/create";
import { operation } from "./operations";

interface Application {
  id: string;
  name: string;
  contactName: string;
  email: string;
  phone: string;
  address: string;
  message: string;
  decision: string;
  createdAt: string;
}

const list = operation(
  "applications list",
  async ({ pool }, { all, json }: { all?: boolean; json?: boolean }, { print }) => {
    const applications = await asSystem(
      pool,
      (tx) =>
        tx<Application[]>`select * from applications where ${all === true} or decision = 'pending' order by created_at`,
    );
    if (json) return print(JSON.stringify(applications));
    if (applications.length === 0) print("No applications are waiting.");
    // A stranger wrote these, so they stay on one line.
    for (const { id, createdAt, decision, name, contactName, email, phone, address, message } of applications)
      print(
        [id, formatInstant(createdAt, "en"), decision, name, contactName, email, phone, address, message]
          .map((text) => text.replace(/\s+/g, " "))
          .join("\t"),
      );
  },
);

async function decide(tx: Transaction, id: string, decision: "approved" | "rejected") {
  const [application] = await tx<
    Application[]
  >`update applications set decision = ${decision} where id::text = ${id} and decision = 'pending' returning *`;
  if (!application) throw new Error(`No waiting application has the id ${id}.`);
  return application;
}

const approve = operation(
  "applications approve",
  async (services, { id, admin, json }: { id: string; admin?: string; json?: boolean }, { print }) => {
    const created = await asSystem(services.pool, async (tx) => {
      const { name, contactName, email, phone, address } = await decide(tx, id, "approved");
      const { orgId, adminId } = await createOrganization(tx, {
        name,
        phone,
        address,
        language: "ja",
        displayName: contactName,
        loginId: admin ?? email,
      });
      return { id: orgId, email, invite: showInvite(services, await createInvite(tx, services.derive, adminId)) };
    });
    print(
      json
        ? JSON.stringify(created)
        : `Created ${created.id}. Send this link to ${created.email}: ${created.invite.url}`,
    );
  },
);

const reject = operation("applications reject", async ({ pool }, id: string, { print }) =>
  print(`Rejected ${(await asSystem(pool, (tx) => decide(tx, id, "rejected"))).name}.`),
);

export const applicationsCommand = new Command("applications").description("answer new processors' applications");

applicationsCommand
  .command("list")
  .description("list those that wait")
  .option("--all", "the answered ones too")
  .option("--json", "print JSON")
  .action((options) => list(options));
applicationsCommand
  .command("approve <id>")
  .description("create the processor, and an invite for its administrator")
  .option("--admin <login>", "the administrator's login ID (default: the applicant's e-mail address)")
  .option("--json", "print JSON")
  .action((id, options) => approve({ id, ...options }));
applicationsCommand
  .command("reject <id>")
  .description("turn one down")
  .action((id) => reject(id));
