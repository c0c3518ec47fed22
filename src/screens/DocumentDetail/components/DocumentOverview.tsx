import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Divider } from '../../../components/Divider';
import { styles } from '../styles/DocumentOverview.styles';
import type { DocumentDetailViewModel } from '../viewmodel/useDocumentDetailViewModel';
import { ActionHeadline } from './ActionHeadline';
import { AlreadyPaidPrompt } from './AlreadyPaidPrompt';
import { NoticeBanners } from './NoticeBanners';
import { ScamWarning } from './ScamWarning';

/** The top of the screen: any warnings, then what to do and the summary. */
export function DocumentOverview({
  viewModel,
}: {
  viewModel: DocumentDetailViewModel;
}): ReactElement {
  const {
    document,
    headline,
    completionText,
    pastDueCount,
    notices,
    completion,
    scamFlag,
    links,
  } = viewModel;

  if (document.isSuspectedScam) {
    return (
      <View style={styles.overview}>
        {document.done && (
          <ActionHeadline headline={headline} completionText={completionText} />
        )}
        <ScamWarning
          summary={document.summaryEn}
          indicators={document.scamIndicators}
          onClear={scamFlag.openDialog}
        />
      </View>
    );
  }
  return (
    <View style={styles.overview}>
      {notices ? (
        <NoticeBanners
          notices={notices}
          onVerify={links.openEditFields}
          onOpenDocument={links.openDocument}
          onRestoreScamFlag={scamFlag.restoreFlag}
        />
      ) : (
        <Divider />
      )}
      <ActionHeadline
        headline={headline}
        completionText={completionText}
        summary={document.summaryEn}
      >
        {pastDueCount > 0 && (
          <AlreadyPaidPrompt
            installmentCount={pastDueCount}
            onAnswer={completion.answerAlreadyPaid}
          />
        )}
      </ActionHeadline>
    </View>
  );
}
