import { createFakeServices } from './createFakeServices';

const FILE = { directory: 'exports', fileName: 'report.csv' } as const;
const REMINDER = { title: 'Roundbook', body: 'Day 1', time: '18:00', vibrate: true };

async function openNotesDatabase() {
  const { services, fakes } = await createFakeServices();
  const connection = await services.sql.openConnection();
  await connection.executeScript('CREATE TABLE notes (text)');
  return { services, fakes, connection };
}

describe('the fake database', () => {
  it('turns foreign keys off on each new connection', async () => {
    const { services, connection } = await openNotesDatabase();
    await connection.executeScript('PRAGMA foreign_keys = ON');
    await connection.close();

    const reopened = await services.sql.openConnection();

    expect(await reopened.executeQuery('PRAGMA foreign_keys', [])).toEqual([[0]]);
  });

  it('discards an open transaction when the process is killed', async () => {
    const { fakes, connection } = await openNotesDatabase();
    await connection.executeScript('BEGIN');
    await connection.executeQuery('insert into notes values (?)', ['uncommitted']);

    fakes.killProcess();

    expect(fakes.sql.selectRows('select * from notes')).toEqual([]);
  });

  it('rolls back by itself when storage is full', async () => {
    const { fakes, connection } = await openNotesDatabase();
    await connection.executeScript('BEGIN');
    fakes.faults.setStorageFull(true);

    await expect(connection.executeScript('COMMIT')).rejects.toThrow('database or disk is full');
    await expect(connection.executeScript('ROLLBACK')).rejects.toThrow('no transaction is active');
  });
});

describe('the fake files', () => {
  it('leave part of the content after a failed write', async () => {
    const { services, fakes } = await createFakeServices();
    fakes.faults.failWrite(1);

    await expect(services.files.writeFile(FILE, 'abcd')).rejects.toThrow('Injected write failure');

    expect(fakes.files.getText(FILE)).toBe('ab');
  });

  it('do not complete a write synchronously', async () => {
    const { services, fakes } = await createFakeServices();

    void services.files.writeFile(FILE, 'abcd');

    expect(fakes.files.getFileNames('exports')).toEqual([]);
  });
});

describe('the fake notifications', () => {
  async function scheduleAndAdvanceTo(now) {
    const { services, fakes } = await createFakeServices();
    await services.notifications.requestPermission();
    await services.notifications.scheduleReminder(REMINDER);
    fakes.clock.setNow(now);
    return { services, fakes };
  }

  it('deliver once for each day whose time the clock has passed', async () => {
    const { fakes } = await scheduleAndAdvanceTo('2027-01-12T17:59');

    const times = fakes.notifications.getDelivered().map(({ deliveredAt }) => deliveredAt);

    expect(times).toEqual(['2027-01-10T18:00', '2027-01-11T18:00']);
  });

  it('keep a tap for the next launch when no app is listening', async () => {
    const { services, fakes } = await scheduleAndAdvanceTo('2027-01-10T18:00');
    const listener = jest.fn();
    fakes.notifications.tapNotification();

    services.notifications.subscribeToTaps(listener);

    expect(listener).toHaveBeenCalledTimes(1);
  });
});
