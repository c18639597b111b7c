import { Directory } from 'expo-file-system';
import { openDatabaseAsync } from 'expo-sqlite';

import { createFile, resetFileSystem } from '../../../tests/device/expoFileSystem';
import { sql } from './sql';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

beforeEach(resetFileSystem);

describe('executeQuery', () => {
  async function openWithStatement() {
    const statement = {
      executeForRawResultAsync: jest.fn(async () => ({ getAllAsync: async () => [[1, 'a']] })),
      finalizeAsync: jest.fn(async () => undefined),
    };
    openDatabaseAsync.mockResolvedValue({ prepareAsync: async () => statement });
    return { statement, connection: await sql.openConnection() };
  }

  it('binds the parameters and returns rows as arrays', async () => {
    const { statement, connection } = await openWithStatement();
    expect(await connection.executeQuery('SELECT ?, ?', [1, 'a'])).toEqual([[1, 'a']]);
    expect(statement.executeForRawResultAsync).toHaveBeenCalledWith([1, 'a']);
  });

  it('runs every query on one connection', async () => {
    const { connection } = await openWithStatement();
    await connection.executeQuery('SELECT 1', []);
    await connection.executeQuery('SELECT 2', []);
    expect(openDatabaseAsync).toHaveBeenCalledTimes(1);
  });

  it('finalizes the statement when it fails', async () => {
    const { statement, connection } = await openWithStatement();
    statement.executeForRawResultAsync.mockRejectedValue(new Error('constraint failed'));
    await expect(connection.executeQuery('INSERT', [])).rejects.toThrow('constraint failed');
    expect(statement.finalizeAsync).toHaveBeenCalledTimes(1);
  });

  it('rejects with the first error when finalizing fails too', async () => {
    const { statement, connection } = await openWithStatement();
    statement.executeForRawResultAsync.mockRejectedValue(new Error('database or disk is full'));
    statement.finalizeAsync.mockRejectedValue(new Error('finalize failed'));
    await expect(connection.executeQuery('INSERT', [])).rejects.toThrow('database or disk is full');
  });
});

describe('quarantineDatabase', () => {
  // The package's mock moves a directory only into another, so the move is observed and not performed.
  function getMoveTargets(move) {
    return move.mock.calls.map(([target]) => target.name);
  }

  it('moves the directory that holds the database and its journal files', async () => {
    createFile('file:///mock/document/SQLite/roundbook.db', 'unreadable');
    const move = jest.spyOn(Directory.prototype, 'move').mockResolvedValue();
    await sql.quarantineDatabase();
    expect([move.mock.contexts[0].name, ...getMoveTargets(move)]).toEqual(['SQLite', 'SQLite-unreadable-1']);
  });

  it('takes an unused name when an earlier database is quarantined', async () => {
    createFile('file:///mock/document/SQLite/roundbook.db', 'unreadable');
    createFile('file:///mock/document/SQLite-unreadable-1/roundbook.db', 'earlier');
    const move = jest.spyOn(Directory.prototype, 'move').mockResolvedValue();
    await sql.quarantineDatabase();
    expect(getMoveTargets(move)).toEqual(['SQLite-unreadable-2']);
  });

  it('quarantines nothing when there is no database', async () => {
    await sql.quarantineDatabase();
    expect(await sql.hasQuarantinedDatabase()).toBe(false);
  });

  it('reports a database that was quarantined before this launch', async () => {
    createFile('file:///mock/document/SQLite-unreadable-1/roundbook.db', 'earlier');
    expect(await sql.hasQuarantinedDatabase()).toBe(true);
  });
});
