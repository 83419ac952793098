/** `npm run test:server`: `cargo test` with the same default database address as `npm run dev`. */
import { runCargo } from '../launcher/cargo';
import { checkDatabaseAccess, getDatabaseUrl } from '../launcher/database';
import { runScript } from '../launcher/script';

runScript(async () => {
  const databaseUrl = getDatabaseUrl();
  await checkDatabaseAccess(databaseUrl);
  await runCargo(['test', ...process.argv.slice(2)], { DATABASE_URL: databaseUrl });
});
