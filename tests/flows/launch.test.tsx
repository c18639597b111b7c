import { screen } from '@testing-library/react-native';

import { renderApp } from '../support/renderApp';

// Only chart, report, backup and import code uses these libraries, so evaluating any of that code evaluates one.
const mockEvaluatedModules: string[] = [];
jest.mock('papaparse', () => mockEvaluatedModules.push('papaparse'));
jest.mock('mustache', () => mockEvaluatedModules.push('mustache'));
jest.mock('valibot', () => mockEvaluatedModules.push('valibot'));
jest.mock('d3-shape', () => mockEvaluatedModules.push('d3-shape'));

it('shows Profile without evaluating the chart, report, backup or import libraries', async () => {
  await renderApp({ scenario: 'mid-program' });
  expect(screen.getByText('34%')).toBeOnTheScreen();
  expect(mockEvaluatedModules).toEqual([]);
});

it("shows the next workout when every table but the program's and the settings is unreadable", async () => {
  await renderApp({
    scenario: 'mid-program',
    beforeLaunch: ({ fakes }) =>
      fakes.faults.failReads(
        /weight_entries|measurement_d|"fit_test|set_results|exercises|export_records|dismissed_prompts/,
      ),
  });
  expect(screen.getByText('Next workout · Day 33')).toBeOnTheScreen();
});
