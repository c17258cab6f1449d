import { filledText } from "@game-meat/contract/core/shapes";
import { userFields } from "@game-meat/contract/users";
import { LANGUAGES, type Language } from "@game-meat/domain/wording";
import { Command, Option } from "commander";
import { asSystem } from "../db/database";
import { createInvite, showInvite } from "../features/auth/invites";
import { createOrganization } from "../features/organization/create";
import { checked } from "../http/errors";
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
