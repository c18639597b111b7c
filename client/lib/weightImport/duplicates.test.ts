import { resolveCsv } from '../../../tests/support/weightCsv';
import { partitionDuplicates } from './duplicates';

const storedEntry = { recordedAt: '2026-01-05T07:05', weight: 180.4, units: 'imperial' };

async function findDuplicateLines(lines, storedEntries = [storedEntry]) {
  const { rows } = await resolveCsv(['Date,Weight,Note', ...lines].join('\n'));
  const { duplicateRows } = await partitionDuplicates(rows, storedEntries);
  return duplicateRows.map(({ lineNumber }) => lineNumber);
}

describe('partitionDuplicates', () => {
  it.each(['180.4 lb', '81.8 kg', '81.83 kg', '82 kg'])(
    'matches %s with a stored 180.4 lb',
    async (weight) => {
      expect(await findDuplicateLines([`2026-01-05 07:05,${weight}`])).toEqual([2]);
    },
  );

  it.each(['180.5 lb', '81.84 kg', '180.4 kg'])(
    'does not match %s with a stored 180.4 lb',
    async (weight) => {
      expect(await findDuplicateLines([`2026-01-05 07:05,${weight}`])).toEqual([]);
    },
  );

  it('does not match the same weight a minute later', async () => {
    expect(await findDuplicateLines(['2026-01-05 07:06,180.4 lb'])).toEqual([]);
  });

  it('compares a whole number at one decimal when other rows have decimals', async () => {
    expect(await findDuplicateLines(['2026-01-05 07:05,180 lb', '2026-01-06,179.5 lb'])).toEqual([]);
  });

  it('counts a repeated row once', async () => {
    expect(await findDuplicateLines(['2026-01-05,80 kg,a', '2026-01-05,80 kg,a'], [])).toEqual([3]);
  });

  it('keeps two rows that differ only in their notes', async () => {
    expect(await findDuplicateLines(['2026-01-05,80 kg,a', '2026-01-05,80 kg,b'], [])).toEqual([]);
  });
});
