import { type ReactElement, useRef } from 'react';
import type { ScrollView } from 'react-native';

import type { Document } from '../../api/types';
import { Button } from '../../components/Button';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { DocumentGuard } from '../../components/DocumentGuard';
import { Footer } from '../../components/Footer';
import { Header, HeaderAction } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { TextField } from '../../components/TextField';
import type { RootScreenProps } from '../../navigation/types';
import { AmountFields } from './components/AmountFields';
import { DeadlineFields } from './components/DeadlineFields';
import { FormNotices } from './components/FormNotices';
import { NoteField } from './components/NoteField';
import { styles } from './styles/EditFieldsScreen.styles';
import { useEditFieldsViewModel } from './viewmodel/useEditFieldsViewModel';

export function EditFieldsScreen({
  route,
}: RootScreenProps<'EditFields'>): ReactElement {
  return (
    <DocumentGuard documentId={route.params.documentId}>
      {document => <EditFields document={document} />}
    </DocumentGuard>
  );
}

function EditFields({ document }: { document: Document }): ReactElement {
  const viewModel = useEditFieldsViewModel(document);
  const { values, errors, discardGuard, changeValues } = viewModel;
  const scrollRef = useRef<ScrollView>(null);

  return (
    <>
      <Screen
        scrollable
        scrollRef={scrollRef}
        contentStyle={styles.form}
        header={
          <Header
            title="Edit"
            leading={
              <HeaderAction label="Cancel" onPress={discardGuard.requestExit} />
            }
          />
        }
        footer={
          <Footer>
            <Button
              label="Save"
              disabled={!viewModel.canSave}
              onPress={viewModel.saveForm}
            />
          </Footer>
        }
      >
        <FormNotices viewModel={viewModel} />
        <TextField
          label="Title"
          value={values.title}
          error={errors.title}
          returnKeyType="done"
          onChangeText={title => changeValues({ title })}
        />
        {!viewModel.areValuesWithheld && (
          <>
            <DeadlineFields viewModel={viewModel} />
            <AmountFields viewModel={viewModel} />
          </>
        )}
        <NoteField
          value={values.note}
          error={errors.note}
          scrollRef={scrollRef}
          onChange={note => changeValues({ note })}
        />
      </Screen>
      <ConfirmDialog
        visible={discardGuard.isDialogVisible}
        title="Discard your changes?"
        message="They have not been saved."
        cancelLabel="Keep editing"
        confirmLabel="Discard"
        onClose={discardGuard.closeDialog}
        onConfirm={discardGuard.discardChanges}
      />
    </>
  );
}
