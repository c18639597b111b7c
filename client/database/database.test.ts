import { readMigrationFiles } from 'drizzle-orm/migrator';

import { isStorageFullError } from '@/lib/errors/storageErrors';

import { createFakeServices } from '../../dev/fakes/createFakeServices';
import { createDatabase } from './database';
import { applyMigrations } from './migrate';
import migrationScripts from './migrations/scripts.json';
import { insertProgram, selectPrograms } from './repositories/programs';
import { insertDismissedPrompt } from './repositories/dismissedPrompts';

function createProgram(id: string, status = 'archived' as const) {
  return { id, scheduleId: 'classic', bonus: false, startDate: '2027-01-10', status, createdAt: id } as const;
}

async function createTestDatabase() {
  const { services, fakes } = await createFakeServices({});
  return { services, fakes, database: createDatabase(services.sql) };
}

describe('transactions', () => {
  it('keeps a concurrent write when another one rolls back', async () => {
    const { database } = await createTestDatabase();
    await Promise.allSettled([
      database.write(async (runner) => {
        await insertProgram(runner, createProgram('rolled-back'));
        throw new Error('Injected failure');
      }),
      database.write((runner) => insertProgram(runner, createProgram('committed'))),
    ]);
    expect(await database.read(selectPrograms)).toMatchObject([{ id: 'committed' }]);
  });

  it('reports a full disk when SQLite reaches its page limit', async () => {
    const { database, fakes } = await createTestDatabase();
    await database.read(selectPrograms);
    fakes.sql.selectRows('PRAGMA max_page_count = 1');
    const error = await database
      .write((runner) => insertProgram(runner, createProgram('x'.repeat(100_000))))
      .catch((reason) => reason);
    expect(isStorageFullError(error)).toBe(true);
  });
});

describe('constraints', () => {
  it('rejects a second program that is not archived', async () => {
    const { database } = await createTestDatabase();
    await database.write((runner) => insertProgram(runner, createProgram('first', 'completed')));
    await expect(
      database.write((runner) => insertProgram(runner, createProgram('second', 'active'))),
    ).rejects.toMatchObject({
      cause: { message: expect.stringContaining('programs_one_current') },
    });
  });

  it('enforces foreign keys', async () => {
    const { database } = await createTestDatabase();
    await expect(
      database.write((runner) => insertDismissedPrompt(runner, 'absent', 'prompt')),
    ).rejects.toMatchObject({
      cause: { message: expect.stringContaining('FOREIGN KEY') },
    });
  });
});

describe('migrations', () => {
  it("bundles exactly drizzle-kit's SQL files", () => {
    const files = readMigrationFiles({ migrationsFolder: 'client/database/migrations' });
    expect(migrationScripts).toEqual(files.map(({ sql }) => sql.join('')));
  });

  it('stays at the last complete version when a migration fails', async () => {
    const { services, fakes } = await createTestDatabase();
    const scripts = ['CREATE TABLE first (id)', 'CREATE TABLE second (id); INVALID SQL'];
    await expect(applyMigrations(await services.sql.openConnection(), scripts)).rejects.toThrow(
      'syntax error',
    );
    expect(fakes.sql.selectRows('select name, user_version from sqlite_master, pragma_user_version')).toEqual(
      [{ name: 'first', user_version: 1 }],
    );
  });

  it('keeps child rows when a migration rebuilds their parent table', async () => {
    const { services, fakes } = await createTestDatabase();
    await applyMigrations(await services.sql.openConnection(), [
      `CREATE TABLE parent (id PRIMARY KEY); CREATE TABLE child (id REFERENCES parent ON DELETE CASCADE);
       INSERT INTO parent VALUES (1); INSERT INTO child VALUES (1)`,
      `CREATE TABLE rebuilt (id PRIMARY KEY); INSERT INTO rebuilt SELECT id FROM parent;
       DROP TABLE parent; ALTER TABLE rebuilt RENAME TO parent`,
    ]);
    expect(fakes.sql.selectRows('select id from child')).toEqual([{ id: 1 }]);
  });
});
