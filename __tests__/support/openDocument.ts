import { act, screen, waitFor } from '@testing-library/react-native';

import type { Document } from '../../src/api/types';
import { createDocument } from './fixtures';
import { renderSignedInApp } from './renderApp';

/** Renders the whole app and opens a document as a tapped reminder does. */
export async function openDocument(
  overrides: Partial<Document> = {},
  {
    documents = [],
    ...appOptions
  }: Parameters<typeof renderSignedInApp>[0] = {},
) {
  const document = createDocument(overrides);
  const context = await renderSignedInApp({
    ...appOptions,
    documents: [document, ...documents],
  });
  await waitFor(() =>
    expect(context.server.getRequests('GET /documents')).not.toHaveLength(0),
  );
  await act(async () =>
    context.platform.push.onReceive.mock.lastCall[0]({
      documentId: document.id,
    }),
  );
  await waitFor(() =>
    expect(screen.queryByText('Opening your document')).toBeNull(),
  );

  const getSentEdits = () =>
    context.server
      .getRequests(`PATCH /documents/${document.id}`)
      .map(({ body }) => body);
  return {
    ...context,
    getSentEdits,
    async waitForSentEdit() {
      await waitFor(() => expect(getSentEdits()).not.toHaveLength(0));
      return getSentEdits().at(-1);
    },
  };
}
