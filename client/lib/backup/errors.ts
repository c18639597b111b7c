import type { TableName } from './notebook';

type RefusalReason =
  | 'truncated'
  | 'corrupted'
  | 'unsupportedZip'
  | 'foreign'
  | 'newerVersion'
  | 'invalidRecord'
  | 'unsafeName'
  | 'archiveTooLarge'
  | 'recordsTooLarge'
  | 'photoTooLarge';

/** Identifies an invalid record. `index` starts at 0. */
export interface RecordLocation {
  table: TableName;
  index: number;
}

/** An archive that cannot be restored, or a notebook whose archive could not be. */
export class ArchiveError extends Error {
  constructor(
    readonly reason: RefusalReason,
    message: string,
    readonly record?: RecordLocation,
  ) {
    super(message);
    this.name = 'ArchiveError';
  }
}

/** The notebook that a restore would replace could not be backed up first. */
export class SafetyBackupError extends Error {
  constructor(readonly refusal: ArchiveError) {
    super(`The safety backup was refused: ${refusal.message}`);
    this.name = 'SafetyBackupError';
  }
}
