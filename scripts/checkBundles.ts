// Checks the output of `expo export --source-maps`: no phone bundle may hold a module from dev/ or tests/.
import { readFileSync } from 'node:fs';

import { getExportPaths, getExportSize, PLATFORMS } from './exportFiles';

/** Source map paths start at the project root. JSON files and assets are listed as modules too. */
const UNSHIPPED_SOURCE_PATTERN = /^\/(dev|tests|e2e)\//;
const ENTRY_SOURCE = '/client/index.ts';

const outputDirectory = process.argv[2] ?? 'dist';

function findUnshippedSources(bundlePath: string): string[] {
  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')) as { sources: string[] };
  // If the path format changed, the pattern would match nothing and the check would always pass.
  if (!sources.includes(ENTRY_SOURCE)) throw new Error(`${bundlePath}.map does not list ${ENTRY_SOURCE}`);
  return sources.filter((source) => UNSHIPPED_SOURCE_PATTERN.test(source));
}

for (const platform of PLATFORMS) {
  const { bytecode, assets } = getExportSize(outputDirectory, platform);
  console.log(
    `${platform}: ${bytecode.toFixed(2)} MB bytecode + ${assets.toFixed(2)} MB assets = ${(bytecode + assets).toFixed(2)} MB`,
  );
  for (const source of findUnshippedSources(getExportPaths(outputDirectory, platform).bundlePath)) {
    console.error(`The ${platform} bundle holds ${source}`);
    process.exitCode = 1;
  }
}
