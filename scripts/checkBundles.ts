// Checks the output of `expo export --source-maps`: no phone bundle may hold a module from dev/ or tests/.
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const PLATFORMS = ['ios', 'android'] as const;
/** Source map paths start at the project root. JSON files and assets are listed as modules too. */
const UNSHIPPED_SOURCE_PATTERN = /^\/(dev|tests|e2e)\//;
const ENTRY_SOURCE = '/client/index.ts';
const BYTES_PER_MEGABYTE = 1_000_000;

interface PlatformFiles {
  bundle: string;
  assets: { path: string }[];
}

interface ExportMetadata {
  fileMetadata: Record<(typeof PLATFORMS)[number], PlatformFiles>;
}

const outputDirectory = process.argv[2] ?? 'dist';

function readJson<Content>(filePath: string): Content {
  return JSON.parse(readFileSync(path.join(outputDirectory, filePath), 'utf8')) as Content;
}

function formatSize(filePaths: readonly string[]): string {
  const byteCount = filePaths.reduce(
    (sum, filePath) => sum + statSync(path.join(outputDirectory, filePath)).size,
    0,
  );
  return `${(byteCount / BYTES_PER_MEGABYTE).toFixed(2)} MB`;
}

function findUnshippedSources(bundlePath: string): string[] {
  const { sources } = readJson<{ sources: string[] }>(`${bundlePath}.map`);
  // If the path format changed, the pattern would match nothing and the check would always pass.
  if (!sources.includes(ENTRY_SOURCE)) throw new Error(`${bundlePath}.map does not list ${ENTRY_SOURCE}`);
  return sources.filter((source) => UNSHIPPED_SOURCE_PATTERN.test(source));
}

const { fileMetadata } = readJson<ExportMetadata>('metadata.json');
for (const platform of PLATFORMS) {
  const { bundle, assets } = fileMetadata[platform];
  const assetPaths = [...new Set(assets.map((asset) => asset.path))];
  console.log(
    `${platform}: ${formatSize([bundle])} bytecode + ${formatSize(assetPaths)} assets = ${formatSize([bundle, ...assetPaths])}`,
  );
  for (const source of findUnshippedSources(bundle)) {
    console.error(`The ${platform} bundle holds ${source}`);
    process.exitCode = 1;
  }
}
