import { parseArgs } from "node:util";
import {
  createUnitInputSchema,
  createUserInputSchema,
  parseInput,
  setPasswordInputSchema
} from "@chancery/shared";
import { z } from "zod";
import { systemClock } from "./clock";
import { openDatabase } from "./db/database";
import { runMigrations } from "./db/migrate";
import { loadEnvironmentFile } from "./environment_file";
import { exitWithError } from "./exit_with_error";
import { readPassword } from "./read_password";
import {
  createOrganization,
  overrideEmail,
  type OperatorContext
} from "./service/admin/operator_commands";

const { workId, name, email } = createUserInputSchema.shape;

function parseOptions<Shape extends z.ZodRawShape>(
  shape: Shape
): z.output<z.ZodObject<Shape>> {
  const options = Object.fromEntries(
    Object.keys(shape).map(key => [key, { type: "string" as const }])
  );
  return parseInput(
    z.object(shape),
    parseArgs({ args: process.argv.slice(3), options }).values
  );
}

async function runCreateAdmin(context: OperatorContext): Promise<void> {
  const options = parseOptions({
    org: createUnitInputSchema.shape.name,
    "work-id": workId,
    name,
    email
  });
  const { password } = parseInput(
    setPasswordInputSchema.pick({ password: true }),
    { password: await readPassword() }
  );
  await createOrganization(context, {
    unitName: options.org,
    workId: options["work-id"],
    name: options.name,
    email: options.email,
    password
  });
  console.log(`Created ${options.org} with admin ${options["work-id"]}.`);
}

async function runSetEmail(context: OperatorContext): Promise<void> {
  const options = parseOptions({ "work-id": workId, email });
  await overrideEmail(context, options["work-id"], options.email);
  console.log(
    `The e-mail address of ${options["work-id"]} is now ${options.email}.`
  );
}

const commands = new Map([
  ["create-admin", runCreateAdmin],
  ["set-email", runSetEmail]
]);

async function runCommand(): Promise<void> {
  const command = commands.get(process.argv[2] ?? "");
  if (!command) {
    throw new Error(
      `Expected one of these commands: ${[...commands.keys()].join(", ")}`
    );
  }
  const databaseUrl = process.env.DATABASE_URL;
  if (!databaseUrl) throw new Error("DATABASE_URL is required.");

  await runMigrations(databaseUrl);
  const database = openDatabase(databaseUrl);
  await command({ database, clock: systemClock });
  await database.$pool.end();
}

loadEnvironmentFile();
runCommand().catch(exitWithError);
