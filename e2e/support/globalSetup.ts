import { buildBinary, getBinaryPath } from '../../dev/launcher/cargo';
import { CleanupStack } from '../../dev/launcher/cleanup';
import {
  checkDatabaseAccess,
  dropDatabase,
  generateDatabaseUrl,
  getDatabaseUrl,
} from '../../dev/launcher/database';
import { getPort, LOOPBACK_HOST } from '../../dev/launcher/ports';
import { stopProcess } from '../../dev/launcher/processes';
import { checkForLeaks } from './leaks';
import { getStack, publishStack, startServer } from './stack';
import { exportPreview, servePreview } from './staticPreview';

async function reuseDevStack(): Promise<void> {
  const apiUrl = `http://${LOOPBACK_HOST}:${getPort('DEV_API_PORT')}`;
  await fetch(`${apiUrl}/health`).catch(() => {
    throw new Error(`E2E_REUSE_DEV is set, but nothing answers at ${apiUrl}: run \`npm run dev\`.`);
  });
  publishStack({
    apiUrl,
    mailUrl: `http://${LOOPBACK_HOST}:${getPort('DEV_MAIL_PORT')}`,
    previewUrl: `http://${LOOPBACK_HOST}:${getPort('DEV_PREVIEW_PORT')}`,
    databaseUrl: getDatabaseUrl(),
    binaryPath: getBinaryPath('fondmap-dev'),
  });
}

/** Starts a seeded server on a new database and a static preview. Returns their teardown. */
async function startFreshStack(): Promise<() => Promise<void>> {
  const databaseUrl = generateDatabaseUrl('fondmap_e2e');
  await checkDatabaseAccess(databaseUrl);
  const binaryPath = await buildBinary('fondmap-dev');
  await exportPreview();

  const cleanup = new CleanupStack();
  cleanup.add(() => dropDatabase(databaseUrl));
  try {
    const { process: serverProcess, apiUrl, mailUrl } = await startServer(binaryPath, databaseUrl);
    cleanup.add(() => stopProcess(serverProcess));
    const preview = await servePreview(apiUrl);
    cleanup.add(preview.stop);
    publishStack({ apiUrl, mailUrl, previewUrl: preview.url, databaseUrl, binaryPath });
    return () => checkForLeaks(getStack()).finally(() => cleanup.run());
  } catch (error) {
    await cleanup.run();
    throw error;
  }
}

export default function setUpStack() {
  return process.env.E2E_REUSE_DEV ? reuseDevStack() : startFreshStack();
}
