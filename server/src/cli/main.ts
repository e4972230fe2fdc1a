#!/usr/bin/env node
import { APP_NAME, COMMAND_NAME } from "@paddlerack/core/brand";
import { Command } from "commander";
import { addCourtCommands } from "./courts";
import { addDatabaseCommands } from "./database";
import { addServeCommand } from "./serve";
import { addUserCommands } from "./users";

const program = new Command(COMMAND_NAME).description(`The ${APP_NAME} server and its tools`);
addServeCommand(program);
addUserCommands(program);
addCourtCommands(program);
addDatabaseCommands(program);

await program.parseAsync().catch((error: NodeJS.ErrnoException) => {
  // A refused connection to a name with several addresses has only a code.
  program.error(`${COMMAND_NAME}: ${error.message || error.code}`);
});
