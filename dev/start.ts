/** `npm run dev` and, with `--phone`, `npm run dev:phone`. */
import { existsSync } from 'node:fs';
import { networkInterfaces } from 'node:os';
import { parseArgs } from 'node:util';

import { buildBinary } from './launcher/cargo';
import { runWithCleanup } from './launcher/cleanup';
import { checkDatabaseAccess, getDatabaseName, getDatabaseUrl } from './launcher/database';
import { spawnDevServer } from './launcher/devServer';
import { buildBasemap, spawnExpo } from './launcher/expo';
import { PHONE_DIRECTORY, PREVIEW_DIRECTORY } from './launcher/paths';
import { LOOPBACK_HOST, requireFreePort } from './launcher/ports';
import { stopProcess, waitForSuccess, waitUntilServing } from './launcher/processes';
import { runScript, SetupError } from './launcher/script';

function getLanHost(): string {
  const host =
    process.env.DEV_LAN_HOST ||
    Object.values(networkInterfaces())
      .flat()
      .find((address) => address?.family === 'IPv4' && !address.internal)?.address;
  if (!host) throw new SetupError("No LAN address: join the phone's network, or set DEV_LAN_HOST.");
  return host;
}

function getOsmFile(): string | undefined {
  const osmFile = process.env.DEV_OSM_FILE;
  if (osmFile && !existsSync(osmFile)) {
    throw new SetupError(`DEV_OSM_FILE names ${osmFile}, which does not exist.`);
  }
  return osmFile;
}

runScript(async () => {
  const isPhone = parseArgs({ options: { phone: { type: 'boolean' } } }).values.phone;
  const host = isPhone ? getLanHost() : LOOPBACK_HOST;
  const osmFile = getOsmFile();
  const databaseUrl = getDatabaseUrl();
  await checkDatabaseAccess(databaseUrl);
  const apiPort = await requireFreePort('DEV_API_PORT', host);
  const mailPort = await requireFreePort('DEV_MAIL_PORT');
  const expoPort = await requireFreePort('DEV_PREVIEW_PORT');
  const binaryPath = await buildBinary('fondmap-dev');
  if (!isPhone) await buildBasemap();

  await runWithCleanup(async (cleanup) => {
    const serverOptions = { binaryPath, databaseUrl, host, apiPort, mailPort, osmFile };
    const server = await spawnDevServer(serverOptions);
    cleanup.add(() => stopProcess(server.process));
    await waitUntilServing(server.process, `${server.apiUrl}/health`);

    const expo = spawnExpo(['start', `--port=${expoPort}`, isPhone ? '--lan' : '--web'], {
      projectDirectory: isPhone ? PHONE_DIRECTORY : PREVIEW_DIRECTORY,
      apiUrl: server.apiUrl,
      // With the terminal attached, Expo shows the QR code and reads its key commands.
      stdio: isPhone ? 'inherit' : undefined,
    });
    cleanup.add(() => stopProcess(expo));
    const expoUrl = `http://${host}:${expoPort}`;
    await waitUntilServing(expo, `${expoUrl}/status`);

    console.log(`
Fondmap is running. Press Ctrl-C to stop.
  ${isPhone ? 'Metro   ' : 'Preview '}  ${expoUrl}
  API       ${server.apiUrl}
  Mail      ${server.mailUrl}/messages
  Database  ${getDatabaseName(databaseUrl)}
Test logins: sam@example.com (traveller) and ines@example.com (creator), password fondmap-dev.
Any address can sign in with a code, which is printed here.
`);
    await Promise.race([server.process, expo].map(waitForSuccess));
  });
});
