// Copies drizzle-kit's SQL files into one JSON module, because the phone has no access to the source tree.
import { readMigrationFiles } from 'drizzle-orm/migrator';
import { writeFileSync } from 'node:fs';

const MIGRATIONS_DIRECTORY = 'client/database/migrations';

const scripts = readMigrationFiles({ migrationsFolder: MIGRATIONS_DIRECTORY }).map(({ sql }) => sql.join(''));
writeFileSync(`${MIGRATIONS_DIRECTORY}/scripts.json`, `${JSON.stringify(scripts, null, 2)}\n`);
