import type { ReactNode } from 'react';

import type { PreviewParameters } from '../parameters';
import type { PreviewHandle } from '../previewHandle';
import { SWITCH_NAMES, SWITCHES, type SwitchName } from '../switches';

interface DeviceSectionProps {
  preview: PreviewHandle;
  parameters: PreviewParameters;
  onChange: (changes: PreviewParameters) => void;
}

function Switch(props: { label: string; isOn: boolean; onChange: (isOn: boolean) => void }): ReactNode {
  return (
    <label className="row">
      {props.label}
      <input
        type="checkbox"
        role="switch"
        checked={props.isOn}
        onChange={({ target }) => props.onChange(target.checked)}
      />
    </label>
  );
}

/** Each change ends with a foreground event, as when the user returns from the system settings. */
export function DeviceSection({ preview, parameters, onChange }: DeviceSectionProps): ReactNode {
  const { fakes } = preview;

  function setSpanish(isSpanish: boolean): void {
    fakes.locale.updateLocale({ languageCodes: [isSpanish ? 'es' : 'en'] });
    fakes.system.enterForeground();
    onChange({ language: isSpanish ? 'es' : undefined });
  }

  function setSwitch(name: SwitchName, isOn: boolean): void {
    SWITCHES[name].apply(fakes, isOn);
    fakes.system.enterForeground();
    onChange({ [name]: isOn });
  }

  return (
    <section>
      <h2>Device</h2>
      <div>
        <Switch
          label="Device language is Spanish"
          isOn={parameters.language === 'es'}
          onChange={setSpanish}
        />
        {SWITCH_NAMES.map((name) => (
          <Switch
            key={name}
            label={SWITCHES[name].label}
            isOn={parameters[name] ?? false}
            onChange={(isOn) => setSwitch(name, isOn)}
          />
        ))}
      </div>
      <div className="buttons">
        <button onClick={preview.relaunch}>Relaunch the app</button>
      </div>
    </section>
  );
}
