import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

function checkExport(sources) {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'roundbook-export-'));
  const platformFiles = { bundle: 'index.hbc', assets: [{ path: 'font' }] };
  const contents = {
    'metadata.json': JSON.stringify({ fileMetadata: { ios: platformFiles, android: platformFiles } }),
    'index.hbc': Buffer.alloc(200_000),
    'index.hbc.map': JSON.stringify({ sources }),
    font: Buffer.alloc(50_000),
  };
  for (const [name, content] of Object.entries(contents)) {
    writeFileSync(path.join(outputDirectory, name), content);
  }
  const result = spawnSync(
    process.execPath,
    ['--import', 'tsx', 'scripts/checkBundles.ts', outputDirectory],
    {
      encoding: 'utf8',
    },
  );
  rmSync(outputDirectory, { recursive: true });
  return result;
}

it('passes and prints the size when the bundles hold only the app and its libraries', () => {
  const { status, stdout } = checkExport(['/client/index.ts', '/node_modules/expo/src/dev/index.ts']);
  expect(status).toBe(0);
  expect(stdout).toContain('android: 0.20 MB bytecode + 0.05 MB assets = 0.25 MB');
});

it('fails and names the module when a bundle holds one from dev/', () => {
  const { status, stderr } = checkExport(['/client/index.ts', '/dev/fakes/clock.ts']);
  expect(status).toBe(1);
  expect(stderr).toContain('The android bundle holds /dev/fakes/clock.ts');
});

it('fails when the source map has paths in another format', () => {
  expect(checkExport(['client/index.ts']).status).toBe(1);
});
