import type { BackupProblem, RecordLocation } from '@/data/backup/BackupError';
import { MAX_BACKUP_BYTES } from '@/data/backup/format';
import { MAX_NAME_LENGTH } from '@/domain/activity';
import { backup } from '@/i18n/en/backup';
import { t } from '@/i18n/translate';

type ProblemDescription = { title: string; reason: string };

type InvalidValue = Extract<BackupProblem, { cause: 'invalidValue' }>;

const BYTES_PER_MEGABYTE = 1_000_000;

function truncateText(text: string): string {
  return text.length > MAX_NAME_LENGTH ? `${text.slice(0, MAX_NAME_LENGTH)}…` : text;
}

function describeRecord(location: RecordLocation): string {
  if (!('index' in location)) return t('backup.record.file');
  const record = t(`backup.record.${location.section}`, { number: location.index + 1 });
  if (!location.nameOrDate) return record;
  return t('backup.record.named', { record, name: truncateText(location.nameOrDate) });
}

function isFieldName(key: PropertyKey): key is keyof typeof backup.field {
  return key in backup.field;
}

function describeField(path: PropertyKey[]): string {
  const name = path.filter(isFieldName).pop();
  const field = name === undefined ? t('backup.wholeRecord') : t(`backup.field.${name}`);
  const [parentName, index] = path;
  return parentName === 'sets' && typeof index === 'number' && name !== 'sets'
    ? t('backup.fieldOfSet', { field, number: index + 1 })
    : field;
}

function describeInvalidValue({ location, path, value }: InvalidValue): string {
  const names = { record: describeRecord(location), field: describeField(path) };
  if (value === undefined || value === null) return t('backup.problem.missingValue', names);
  if (typeof value === 'object') return t('backup.problem.invalidValue', names);
  return t('backup.problem.invalidShownValue', {
    ...names,
    value: truncateText(JSON.stringify(value)),
  });
}

/** Says in the user's words why a file cannot be restored, and in which record. */
export function describeProblem(problem: BackupProblem): ProblemDescription {
  const title = t('backup.problem.invalidTitle');
  switch (problem.cause) {
    case 'invalidValue':
      return { title, reason: describeInvalidValue(problem) };
    case 'duplicateId':
    case 'unknownActivity': {
      const record = describeRecord(problem.location);
      return { title, reason: t(`backup.problem.${problem.cause}`, { record }) };
    }
    default: {
      const megabytes = MAX_BACKUP_BYTES / BYTES_PER_MEGABYTE;
      return {
        title: t(`backup.problem.${problem.cause}.title`),
        reason: t(`backup.problem.${problem.cause}.reason`, { megabytes }),
      };
    }
  }
}
