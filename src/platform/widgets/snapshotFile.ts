import { File, Paths } from 'expo-file-system';

import type { WidgetSnapshot } from '@/services/widgets';

const FILE_NAME = 'widget-snapshot.json';

/** Writes through a staging file, so that a killed process leaves no partial snapshot. */
export function writeSnapshotFile(snapshot: WidgetSnapshot): void {
  const stagingFile = new File(Paths.document, `${FILE_NAME}.tmp`);
  stagingFile.create({ overwrite: true });
  stagingFile.write(JSON.stringify(snapshot));
  stagingFile.moveSync(new File(Paths.document, FILE_NAME), { overwrite: true });
}

export function readSnapshotFile(): WidgetSnapshot | null {
  const file = new File(Paths.document, FILE_NAME);
  return file.exists ? (JSON.parse(file.textSync()) as WidgetSnapshot) : null;
}
