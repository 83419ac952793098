import { runCargo } from '../../dev/launcher/cargo';

export default function buildBinaries(): Promise<void> {
  return runCargo(['build', '--bin=fondmap-dev', '--bin=fondmap-stand-ins']);
}
