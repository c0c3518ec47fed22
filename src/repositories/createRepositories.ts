import { ApiClient, type SessionListener } from '../api/apiClient';
import type { PlatformServices } from '../platform';
import { AccountRepository } from './accountRepository';
import { DocumentRepository } from './documentRepository';
import { GuideRepository } from './guideRepository';
import { PageImageRepository } from './pageImageRepository';
import { SessionRepository } from './sessionRepository';

export interface Repositories {
  account: AccountRepository;
  documents: DocumentRepository;
  guides: GuideRepository;
  pageImages: PageImageRepository;
  session: SessionRepository;
}

export function createRepositories(
  apiUrl: string,
  platform: PlatformServices,
  sessionListener: SessionListener,
): Repositories {
  const client = new ApiClient(apiUrl, sessionListener);
  return {
    account: new AccountRepository(client),
    documents: new DocumentRepository(client, platform.multipart),
    guides: new GuideRepository(client),
    pageImages: new PageImageRepository(client, platform.fileCache),
    session: new SessionRepository(client, platform.secureStore),
  };
}
