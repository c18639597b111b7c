import type { ReactNode } from 'react';

import type { FakeControls } from '../../fakes/createFakeServices';
import { getPath } from '../../fakes/files';

/** What each fake has received, oldest first. */
function getActivity(fakes: FakeControls): Record<string, string[]> {
  return {
    'Shared files': fakes.sharing.sharedFiles.map(({ file }) => file.fileName),
    'Shared text': fakes.sharing.sharedTexts,
    'Printed pages': fakes.printing.printedPages.map(({ paperSize }) => `Paper size: ${paperSize}`),
    'Resized images': fakes.imageResizer.writtenImages.map(
      ({ target, size }) => `${getPath(target)} (${size.width} × ${size.height})`,
    ),
    'Notification calls': fakes.notifications.calls,
    'System calls': fakes.system.calls,
    Haptics: fakes.haptics.played,
  };
}

export function ActivitySection({ fakes }: { fakes: FakeControls }): ReactNode {
  return (
    <section className="wide">
      <h2>Received by the device{fakes.system.isKeptAwake() && ' · screen kept awake'}</h2>
      <table>
        <tbody>
          {Object.entries(getActivity(fakes)).map(([label, items]) => (
            <tr key={label}>
              <th scope="row">{label}</th>
              <td>{items.length}</td>
              <td title={items.join('\n')}>{items.at(-1)}</td>
            </tr>
          ))}
        </tbody>
      </table>
    </section>
  );
}
