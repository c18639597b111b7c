import type { FileLocation } from '@/services/files';
import type { NotificationPermission } from '@/services/notifications';

import { decodeBase64, encodeBase64 } from '../fakes/bytes';
import type { FakeDevice } from '../fakes/createFakeServices';

const CACHE_NAME = 'roundbook-preview';
const CACHE_KEY = '/device.json';

/** Binary content is base64. */
interface SavedDevice {
  database: string;
  keyValues: [string, string][];
  files: { file: FileLocation; content: string }[];
  notificationPermission: NotificationPermission;
}

async function saveDevice({ services, fakes }: FakeDevice, cache: Cache): Promise<void> {
  const notificationPermission = await services.notifications.getPermission();
  // The COMMIT that ends the transaction is a write, and schedules the next save.
  if (fakes.sql.isInTransaction()) return;
  const saved: SavedDevice = {
    database: encodeBase64(fakes.sql.exportBytes()),
    keyValues: [...fakes.keyValueStorage.items],
    files: fakes.files.getFiles().map(({ file, bytes }) => ({ file, content: encodeBase64(bytes) })),
    notificationPermission,
  };
  await cache.put(CACHE_KEY, Response.json(saved));
}

function restoreDevice({ fakes }: FakeDevice, saved: SavedDevice): void {
  fakes.sql.replaceBytes(decodeBase64(saved.database));
  for (const [key, value] of saved.keyValues) fakes.keyValueStorage.items.set(key, value);
  for (const { file, content } of saved.files) fakes.files.putFile(file, decodeBase64(content));
  fakes.notifications.setPermission(saved.notificationPermission);
}

/** Loads the data of the previous visit into `device`, and saves it again after every write. */
export async function persistDevice(device: FakeDevice): Promise<void> {
  const cache = await caches.open(CACHE_NAME);
  const response = await cache.match(CACHE_KEY);
  if (response) restoreDevice(device, (await response.json()) as SavedDevice);

  let timeoutId: number | undefined;
  device.fakes.faults.subscribeToWrites(() => {
    window.clearTimeout(timeoutId);
    timeoutId = window.setTimeout(() => void saveDevice(device, cache));
  });
}

export async function deleteSavedDevice(): Promise<void> {
  await caches.delete(CACHE_NAME);
}
