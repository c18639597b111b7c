import { createHash } from 'node:crypto';

import type { SqlValue } from '@/services/sql';

import type { FakeControls } from '../../dev/fakes/createFakeServices';
import { getPath } from '../../dev/fakes/files';

export interface StorageDump {
  /** Rows by SQL table name, in an order that does not depend on the order of insertion. */
  tables: Record<string, Record<string, SqlValue>[]>;
  keyValues: Record<string, string>;
  /** Content hashes by `directory/fileName`. The `temporary` directory is a cache, so it is left out. */
  files: Record<string, string>;
}

export function dumpStorage({ sql, keyValueStorage, files }: FakeControls): StorageDump {
  const tables = sql.selectRows(
    "select name, ncol from pragma_table_list where schema = 'main' and name not like 'sqlite_%'",
  );
  return {
    tables: Object.fromEntries(
      tables.map(({ name, ncol: columnCount }) => {
        const columnNumbers = Array.from({ length: Number(columnCount) }, (_, index) => index + 1);
        return [name, sql.selectRows(`select * from "${name}" order by ${columnNumbers.join()}`)];
      }),
    ),
    keyValues: Object.fromEntries(keyValueStorage.items),
    files: Object.fromEntries(
      files
        .getFiles()
        .filter(({ file }) => file.directory !== 'temporary')
        .map(({ file, bytes }) => [getPath(file), createHash('sha1').update(bytes).digest('hex')]),
    ),
  };
}
