import { resolve } from "node:path";
import { filledText } from "@game-meat/contract/core/shapes";
import { userFields } from "@game-meat/contract/users";
import { LANGUAGES, type Language } from "@game-meat/domain/wording";
import { Command, Option } from "commander";
import { exportOrganization } from "../archive/backup";
import { asSystem } from "../db/database";
import { createInvite, showInvite } from "../features/auth/invites";
import { createOrganization } from "../features/organization/create";
import { checked } from "../http/errors";
import type { Services } from "../services";
import { operation } from "./operations";

const create = operation(
  "org create",
  async (services, options: { name: string; admin: string; language: Language; json?: boolean }, { print }) => {
    const { name, admin } = checked({ name: filledText(100), admin: userFields.loginId }, options);
    const created = await asSystem(services.pool, async (tx) => {
      const { orgId, adminId } = await createOrganization(tx, {
        name,
        language: options.language,
        displayName: admin,
        loginId: admin,
      });
      return { id: orgId, invite: showInvite(services, await createInvite(tx, services.derive, adminId)) };
    });
    print(
      options.json
        ? JSON.stringify(created)
        : `Created ${created.id}. Its administrator starts at ${created.invite.url}`,
    );
  },
);

const list = operation("org list", async ({ pool }, { json }: { json?: boolean }, { print }) => {
  const all = await asSystem(
    pool,
    (tx) =>
      tx<
        { id: string; name: string; contractActive: boolean }[]
      >`select id, name, contract_active from organizations order by created_at`,
  );
  if (json) return print(JSON.stringify(all));
  for (const { id, name, contractActive } of all)
    print([id, contractActive ? "active" : "inactive", name.replace(/\s+/g, " ")].join("\t"));
});

async function findOrganization({ pool }: Services, id: string) {
  const [organization] = await asSystem(
    pool,
    (tx) => tx<{ id: string; name: string }[]>`select id, name from organizations where id::text = ${id}`,
  );
  if (!organization) throw new Error(`No processor has the id ${id}. See game-meat org list.`);
  return organization;
}

const setContract = operation(
  "org contract",
  async (services, { id, active }: { id: string; active: boolean }, { print }) => {
    const { name } = await findOrganization(services, id);
    await asSystem(services.pool, (tx) => tx`update organizations set contract_active = ${active} where id = ${id}`);
    print(
      active
        ? `The contract of ${name} is active.`
        : `The contract of ${name} has ended, and its people are signed out.`,
    );
  },
);

const invite = operation("org invite", async (services, login: string, { print }) => {
  const made = await asSystem(services.pool, async (tx) => {
    const [person] = await tx<
      { userId: string }[]
    >`select user_id from sign_in_names where name = sign_in_key(${login})`;
    if (!person) throw new Error(`Nobody signs in as ${login}.`);
    return createInvite(tx, services.derive, person.userId);
  });
  print(showInvite(services, made).url);
});

const exportRecords = operation(
  "org export",
  async (services, { id, file }: { id: string; file: string }, { print, progress }) => {
    const { name } = await findOrganization(services, id);
    await exportOrganization(services, id, file, progress);
    print(`Wrote the records and files of ${name} to ${file}.`);
  },
);

export const orgCommand = new Command("org").description("manage processors and their contracts");

orgCommand
  .command("create")
  .description("create a contracted processor, and an invite for its administrator")
  .requiredOption("--name <name>", "the processor's name")
  .requiredOption("--admin <login>", "the administrator's login ID")
  .addOption(
    new Option("--language <language>", "of its documents, starter ranks and parts").choices(LANGUAGES).default("ja"),
  )
  .option("--json", "print JSON")
  .action((options) => create(options));

orgCommand
  .command("list")
  .description("list the processors")
  .option("--json", "print JSON")
  .action((options) => list(options));
orgCommand
  .command("activate <id>")
  .description("start a contract")
  .action((id) => setContract({ id, active: true }));
orgCommand
  .command("deactivate <id>")
  .description("end a contract, which signs its people out")
  .action((id) => setContract({ id, active: false }));
orgCommand
  .command("invite <login>")
  .description("make a link to choose a new password, for an administrator who is locked out")
  .action((login) => invite(login));
orgCommand
  .command("export <id> <file>")
  .description("write one processor's records, PDFs and photos to a .tar.gz")
  .action((id, file) => exportRecords({ id, file: resolve(file) }));
