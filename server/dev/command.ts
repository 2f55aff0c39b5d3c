import { runCommand } from '../src/commands/run-command.ts';
import { createDatabaseIfMissing, getDatabaseUrl } from './databases.ts';

// Runs the file of src/commands that the first argument names, on the development database by default.
runCommand(async () => {
  const [commandName] = process.argv.splice(2, 1);
  const databaseUrl = getDatabaseUrl();
  await createDatabaseIfMissing(databaseUrl);
  process.env.DATABASE_URL = databaseUrl;
  await import(`../src/commands/${commandName}.ts`);
});
