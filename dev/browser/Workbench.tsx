import { useState, type ReactNode } from 'react';

import type { DevServer } from '../devServer';
import { DevPanel } from '../panel/DevPanel';
import type { DevControls } from './createBrowserPlatform';

/**
 * The page for a wide window: the app beside the dev panel. The app runs in an
 * iframe so that its modals and window dimensions are those of a phone.
 */
export function Workbench({ devServer }: { devServer: DevServer }): ReactNode {
  const [controls, setControls] = useState<DevControls>();

  return (
    <div className="workbench">
      <iframe
        title="Todoku"
        src={window.location.href}
        onLoad={event =>
          setControls(event.currentTarget.contentWindow?.todokuDev)
        }
      />
      <aside>
        {controls && (
          <DevPanel devServer={devServer} settingsStore={controls} />
        )}
      </aside>
    </div>
  );
}
