/** Returns `baseName`, or the first of `baseName-2`, `baseName-3`… that is unused with every one of `extensions`. */
export function getUnusedBaseName(
  baseName: string,
  extensions: readonly string[],
  fileNames: readonly string[],
): string {
  // Shared storage on Android ignores letter case.
  const usedNames = new Set(fileNames.map((fileName) => fileName.toLowerCase()));
  for (let copyNumber = 1; ; copyNumber += 1) {
    const candidate = copyNumber === 1 ? baseName : `${baseName}-${copyNumber}`;
    if (extensions.every((extension) => !usedNames.has(`${candidate}.${extension}`.toLowerCase())))
      return candidate;
  }
}
