import type { ReactElement } from 'react';

import type { Document } from '../../api/types';
import { Disclaimer } from '../../components/Disclaimer';
import { DocumentGuard } from '../../components/DocumentGuard';
import { Header, HeaderAction } from '../../components/Header';
import { Screen } from '../../components/Screen';
import type { RootScreenProps } from '../../navigation/types';
import { DetailDialogs } from './components/DetailDialogs';
import { DetailFooter } from './components/DetailFooter';
import { DocumentActions } from './components/DocumentActions';
import { DocumentHeading } from './components/DocumentHeading';
import { DocumentOverview } from './components/DocumentOverview';
import { GlossarySection } from './components/GlossarySection';
import { InstallmentSection } from './components/InstallmentSection';
import { KeyValueCard } from './components/KeyValueCard';
import { NoteSection } from './components/NoteSection';
import { PhraseSection } from './components/PhraseSection';
import { RelatedGuideSection } from './components/RelatedGuideSection';
import { StepSection } from './components/StepSection';
import { useDocumentDetailViewModel } from './viewmodel/useDocumentDetailViewModel';

export function DocumentDetailScreen({
  route,
}: RootScreenProps<'DocumentDetail'>): ReactElement {
  return (
    <DocumentGuard documentId={route.params.documentId}>
      {document => <DocumentDetail document={document} />}
    </DocumentGuard>
  );
}

function DocumentDetail({ document }: { document: Document }): ReactElement {
  const viewModel = useDocumentDetailViewModel(document);
  const { keyValues, relatedGuides, completion, deletion, links } = viewModel;
  const { installments, nextSteps, note, serviceDeskPhrase, glossary } =
    document;

  return (
    <>
      <Screen
        scrollable
        header={
          <Header
            onBack={links.goBack}
            trailing={
              <HeaderAction label="Edit" onPress={links.openEditFields} />
            }
          />
        }
        footer={<DetailFooter viewModel={viewModel} />}
      >
        <DocumentHeading document={document} onOpenPage={links.openPage} />
        <DocumentOverview viewModel={viewModel} />
        {keyValues.length > 0 && (
          <KeyValueCard
            keyValues={keyValues}
            onOpenSource={links.openValueSource}
            onAddValue={links.openEditFields}
          />
        )}
        {installments.length > 0 && (
          <InstallmentSection
            document={document}
            today={viewModel.today}
            onPaidChange={completion.setInstallmentPaid}
          />
        )}
        <StepSection
          steps={nextSteps}
          onCheckedChange={completion.setStepChecked}
        />
        {note !== null && <NoteSection note={note} />}
        {serviceDeskPhrase && <PhraseSection phrase={serviceDeskPhrase} />}
        {glossary.length > 0 && <GlossarySection terms={glossary} />}
        {relatedGuides.length > 0 && (
          <RelatedGuideSection
            guides={relatedGuides}
            onOpenGuide={links.openGuide}
          />
        )}
        <DocumentActions
          canEditValues={!document.isSuspectedScam}
          onEdit={links.openEditFields}
          onDelete={deletion.openDialog}
        />
        <Disclaimer />
      </Screen>
      <DetailDialogs viewModel={viewModel} />
    </>
  );
}
