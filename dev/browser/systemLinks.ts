import type { SystemLinks } from '../../src/platform';

export interface FakeSystemLinks extends SystemLinks {
  getOpenedUrls(): string[];
}

/** Records and logs each link, where a phone would switch to another app. */
export function createFakeSystemLinks(): FakeSystemLinks {
  const openedUrls: string[] = [];

  async function openUrl(url: string): Promise<void> {
    openedUrls.push(url);
    console.info(`SystemLinks opened url=${url}`);
  }

  return {
    openAppSettings: () => openUrl('app-settings:'),
    openUrl,
    getOpenedUrls: () => openedUrls,
  };
}
