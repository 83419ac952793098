import { execFileSync, spawnSync } from 'node:child_process';
import path from 'node:path';

import { SERVER_DIRECTORY } from './paths';
import { startProcess, waitForSuccess } from './processes';
import { SetupError } from './script';

export type CargoProfile = 'dev' | 'release';

interface CargoMetadata {
  target_directory: string;
  packages: { name: string; manifest_path: string }[];
}

/** Runs Cargo in `server/`, where it finds `.cargo/config.toml`. */
export async function runCargo(args: string[], env: Record<string, string> = {}): Promise<void> {
  if (spawnSync('cargo', ['--version']).status !== 0) {
    throw new SetupError('cargo is not on PATH: install Rust 1.95 or later with rustup.');
  }
  await waitForSuccess(startProcess('cargo', args, { cwd: SERVER_DIRECTORY, env }));
}

function readMetadata(option: string): CargoMetadata {
  const json = execFileSync('cargo', ['metadata', '--format-version=1', option], {
    cwd: SERVER_DIRECTORY,
    encoding: 'utf8',
    maxBuffer: Infinity,
  });
  return JSON.parse(json) as CargoMetadata;
}

/** The directory that holds the source of the dependency `name`. */
export function getPackageDirectory(name: string): string {
  const { packages } = readMetadata('--filter-platform=host-tuple');
  const manifestPath = packages.find((candidate) => candidate.name === name)?.manifest_path;
  if (!manifestPath) throw new Error(`package ${name} is not a dependency of the server`);
  return path.dirname(manifestPath);
}

/** Asks Cargo for its target directory, so that `CARGO_TARGET_DIR` is honoured. */
export function getBinaryPath(name: string, profile: CargoProfile = 'dev'): string {
  const targetDirectory = readMetadata('--no-deps').target_directory;
  return path.join(targetDirectory, profile === 'dev' ? 'debug' : profile, name);
}

/** Builds the binary `name` and returns its path. */
export async function buildBinary(name: string, profile: CargoProfile = 'dev'): Promise<string> {
  await runCargo(['build', '--bin', name, '--profile', profile]);
  return getBinaryPath(name, profile);
}
