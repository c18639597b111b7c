import type { ReactNode } from 'react';

import { formatPreviewPath, SCENARIO_NAMES, type PreviewParameters } from '../parameters';

interface ScenarioSectionProps {
  parameters: PreviewParameters;
  onErase: () => void;
}

export function ScenarioSection({ parameters, onErase }: ScenarioSectionProps): ReactNode {
  return (
    <section className="wide">
      <h2>Scenario</h2>
      <nav className="buttons" aria-label="Scenarios">
        {[undefined, ...SCENARIO_NAMES].map((scenario) => (
          <a
            key={scenario ?? 'saved'}
            href={formatPreviewPath({ ...parameters, scenario, startupFault: undefined })}
            aria-current={scenario === parameters.scenario}
          >
            {scenario ?? 'My data'}
          </a>
        ))}
      </nav>
      {parameters.scenario ? (
        <p>A scenario runs in memory. Reloading the page resets it.</p>
      ) : (
        <p>
          This browser keeps your data across reloads.{' '}
          <button className="link" onClick={onErase}>
            Erase it and start at first launch
          </button>
        </p>
      )}
    </section>
  );
}
