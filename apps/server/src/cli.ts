#!/usr/bin/env node
import { Command } from "commander";
import { orgCommand } from "./cli/org";
import { serveCommand } from "./cli/serve";
import { describeFailure } from "./http/errors";
import { VERSION } from "./version";

const program = new Command("game-meat")
  .description("Game Meat Trading")
  .version(VERSION)
  .addCommand(serveCommand)
  .addCommand(orgCommand);

await program.parseAsync().catch((error) => program.error(`game-meat: ${describeFailure(error)}`));
