import type { BackupRecords } from './format';

/** The record of a file that caused a problem. `index` is zero-based. */
export type RecordLocation =
  | { section: 'header' | 'preferences' }
  | { section: keyof BackupRecords; index: number; nameOrDate: string | null };

export type BackupProblem =
  | { cause: 'unreadable' | 'tooLarge' | 'malformedJson' | 'unknownFormat' | 'unsupportedVersion' }
  | { cause: 'duplicateId' | 'unknownActivity'; location: RecordLocation }
  /** `path` leads from the record to `value`, which is undefined for a missing field. */
  | { cause: 'invalidValue'; location: RecordLocation; path: PropertyKey[]; value: unknown };

/** A file cannot be restored because of `problem`. */
export class BackupError extends Error {
  readonly problem: BackupProblem;

  constructor(problem: BackupProblem, options?: ErrorOptions) {
    super(`Backup rejected with the cause ${problem.cause}`, options);
    this.problem = problem;
  }
}
