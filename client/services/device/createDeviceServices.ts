import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';

import type { Services } from '../types';
import { dateTimePicker } from './dateTimePicker';
import { documentPicker } from './documentPicker';
import { files } from './files';
import { haptics } from './haptics';
import { imageResizer } from './imageResizer';
import { getDeviceLocale } from './locale';
import { createNotifications } from './notifications';
import { photoPicker } from './photoPicker';
import { printing } from './printing';
import { sharing } from './sharing';
import { sql } from './sql';
import { system } from './system';
import { viewCapture } from './viewCapture';

export function createDeviceServices(): Services {
  return {
    sql,
    keyValueStorage: AsyncStorage,
    clock: { getNow: () => new Date() },
    ids: { createId: randomUUID },
    locale: { getDeviceLocale },
    files,
    documentPicker,
    photoPicker,
    imageResizer,
    sharing,
    printing,
    notifications: createNotifications(),
    haptics,
    system,
    viewCapture,
    dateTimePicker,
  };
}
