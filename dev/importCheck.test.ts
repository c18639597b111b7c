import { spawnSync } from 'node:child_process';

import samples from '../tests/fixtures/import/expected.json';

function runImportCheck(fileName, commandArguments = []) {
  const scriptArguments = ['dev/importCheck.ts', `tests/fixtures/import/${fileName}`, ...commandArguments];
  return spawnSync(process.execPath, ['--import', 'tsx', ...scriptArguments], {
    encoding: 'utf8',
    env: { ...process.env, TZ: 'Europe/Madrid' },
  });
}

describe('import:check', () => {
  const acceptedSamples = samples.filter(({ isRejected }) => !isRejected);
  const rejectedSamples = samples.filter(({ isRejected }) => isRejected);

  it.each(acceptedSamples)('prints the expected result for $file with $arguments', (sample) => {
    const { file, arguments: commandArguments, ...expectedOutput } = sample;

    const { status, stdout } = runImportCheck(file, commandArguments);

    expect({ status, output: JSON.parse(stdout) }).toEqual({ status: 0, output: expectedOutput });
  });

  it.each(rejectedSamples)('exits with 1 and names the cause for $file', ({ file }) => {
    expect(runImportCheck(file)).toMatchObject({
      status: 1,
      stdout: '',
      stderr: expect.stringContaining('No weight column found'),
    });
  });

  it('exits with 1 when --unit is neither lb nor kg', () => {
    expect(runImportCheck('myfitnesspal.csv', ['--unit', 'st'])).toMatchObject({
      status: 1,
      stderr: expect.stringContaining('Invalid --unit st'),
    });
  });
});
