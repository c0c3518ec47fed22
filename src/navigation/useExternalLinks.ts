import { useMemo } from 'react';

import { showToast } from '../components/Toast';
import { usePlatform } from '../platform';

interface ExternalLinks {
  openUrl: (url: string) => void;
  openAppSettings: () => void;
  openSubscriptionPage: () => void;
}

function reportOpenFailure(): void {
  showToast('This phone could not open the link', 'error');
}

/** Opens pages outside the app, and shows a toast when the phone cannot. */
export function useExternalLinks(): ExternalLinks {
  const { billing, systemLinks } = usePlatform();

  return useMemo(
    () => ({
      openUrl: url => systemLinks.openUrl(url).catch(reportOpenFailure),
      openAppSettings: () =>
        systemLinks.openAppSettings().catch(reportOpenFailure),
      openSubscriptionPage: () =>
        billing
          .status()
          .then(status => systemLinks.openUrl(status.manageSubscriptionUrl))
          .catch(reportOpenFailure),
    }),
    [billing, systemLinks],
  );
}
