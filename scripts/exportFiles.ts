import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

export const PLATFORMS = ['ios', 'android'] as const;
type Platform = (typeof PLATFORMS)[number];

const BYTES_PER_MEGABYTE = 1_000_000;

interface ExportMetadata {
  fileMetadata: Record<Platform, { bundle: string; assets: { path: string }[] }>;
}

/** The paths of the files that `expo export` wrote for `platform`. */
export function getExportPaths(
  outputDirectory: string,
  platform: Platform,
): { bundlePath: string; assetPaths: string[] } {
  const metadata = JSON.parse(
    readFileSync(path.join(outputDirectory, 'metadata.json'), 'utf8'),
  ) as ExportMetadata;
  const { bundle, assets } = metadata.fileMetadata[platform];
  return {
    bundlePath: path.join(outputDirectory, bundle),
    assetPaths: [...new Set(assets.map((asset) => path.join(outputDirectory, asset.path)))],
  };
}

function sumMegabytes(filePaths: readonly string[]): number {
  return filePaths.reduce((sum, filePath) => sum + statSync(filePath).size, 0) / BYTES_PER_MEGABYTE;
}

/** In megabytes. */
export function getExportSize(
  outputDirectory: string,
  platform: Platform,
): { bytecode: number; assets: number } {
  const { bundlePath, assetPaths } = getExportPaths(outputDirectory, platform);
  return { bytecode: sumMegabytes([bundlePath]), assets: sumMegabytes(assetPaths) };
}
