import { Directory, Paths } from 'expo-file-system';

/** Returns the directory for exports, captured cards and picked files, creating it if needed. */
export function ensureTemporaryDirectory(): Directory {
  const directory = new Directory(Paths.cache, 'temporary');
  directory.create({ idempotent: true });
  return directory;
}
