import type { MeasurementDay } from '@/lib/measurements/types';

import type { ReportContext } from '../context';
import type { PhotosSection } from '../model';

/** At most `maxCount` of `items`, evenly spaced, including the first and the last. */
function sampleEvenly<Item>(items: readonly Item[], maxCount: number): readonly Item[] {
  if (items.length <= maxCount) return items;
  const step = (items.length - 1) / (maxCount - 1);
  const indexes = new Set(Array.from({ length: maxCount }, (_, index) => Math.round(index * step)));
  return items.filter((_, index) => indexes.has(index));
}

export function countPhotos(days: readonly MeasurementDay[]): number {
  return days.reduce((count, { photoFileNames }) => count + photoFileNames.length, 0);
}

/** With more than `maxPhotoCount` photos, it takes the first photos of evenly spaced days and says so. */
export function createPhotosSection(
  { t, dates }: ReportContext,
  days: readonly MeasurementDay[],
  maxPhotoCount: number,
): PhotosSection | null {
  const totalCount = countPhotos(days);
  if (totalCount === 0) return null;
  const daysWithPhotos = days.filter(({ photoFileNames }) => photoFileNames.length > 0);
  const sampledDays = sampleEvenly(daysWithPhotos, maxPhotoCount);
  const countPerDay =
    totalCount <= maxPhotoCount ? totalCount : Math.floor(maxPhotoCount / sampledDays.length);
  const photos = sampledDays.flatMap(({ date, photoFileNames }) =>
    photoFileNames.slice(0, countPerDay).map((fileName) => ({ fileName, label: dates.formatDate(date) })),
  );
  return {
    type: 'photos',
    title: t('reports.sections.photos'),
    photos,
    caption:
      photos.length < totalCount
        ? t('reports.photos.sampled', { shownCount: photos.length, totalCount })
        : undefined,
  };
}
