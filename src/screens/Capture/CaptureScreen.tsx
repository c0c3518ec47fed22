import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Header } from '../../components/Header';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import type { RootScreenProps } from '../../navigation/types';
import { CameraPreview } from './components/CameraPreview';
import {
  CameraProblemNotice,
  CameraProblemScreen,
} from './components/CameraProblem';
import { DiscardDialog } from './components/DiscardDialog';
import { ImportWarning } from './components/ImportWarning';
import { PageActions } from './components/PageActions';
import { PagePreview } from './components/PagePreview';
import { PageStrip } from './components/PageStrip';
import { ShutterRow } from './components/ShutterRow';
import { styles } from './styles/CaptureScreen.styles';
import { useCaptureViewModel } from './viewmodel/useCaptureViewModel';

export function CaptureScreen(props: RootScreenProps<'Capture'>): ReactElement {
  const viewModel = useCaptureViewModel(props);
  const { camera, pages, selectedIndex, retakeIndex } = viewModel;
  const selectedPage =
    selectedIndex === null ? undefined : pages.at(selectedIndex);

  const header = (
    <Header
      title="Scan"
      onClose={viewModel.discardGuard.requestExit}
      trailing={
        camera.hasTorch && (
          <IconButton
            icon={camera.isTorchOn ? 'flash' : 'flash-off'}
            label={camera.isTorchOn ? 'Turn torch off' : 'Turn torch on'}
            onPress={camera.toggleTorch}
          />
        )
      }
    />
  );

  if (camera.problem !== null && pages.length === 0) {
    return (
      <CameraProblemScreen
        header={header}
        problem={camera.problem}
        isImporting={viewModel.isImporting}
        importWarning={viewModel.importWarning}
        onResolve={camera.resolveProblem}
        onPickPhotos={viewModel.pickPhotos}
      />
    );
  }

  return (
    <Screen header={header}>
      <View style={styles.previewArea}>
        <View
          aria-hidden={selectedPage !== undefined}
          style={styles.previewArea}
        >
          {camera.problem === null ? (
            <CameraPreview
              viewfinderProps={camera.viewfinderProps}
              hint={viewModel.hint}
            />
          ) : (
            <CameraProblemNotice
              problem={camera.problem}
              onResolve={camera.resolveProblem}
            />
          )}
        </View>
        {selectedPage && (
          <PagePreview page={selectedPage} onClose={viewModel.clearSelection} />
        )}
        <ImportWarning
          text={viewModel.importWarning}
          style={styles.importWarning}
        />
      </View>
      <PageStrip
        pages={pages}
        highlightedIndex={selectedIndex ?? retakeIndex}
        isImporting={viewModel.isImporting}
        onPressPage={viewModel.togglePageSelection}
        onMovePage={viewModel.movePage}
      />
      {selectedPage ? (
        <PageActions
          disabled={viewModel.isImporting}
          onRetake={viewModel.retakeSelectedPage}
          onDelete={viewModel.deleteSelectedPage}
        />
      ) : (
        <ShutterRow
          canPickPhotos={viewModel.canImport}
          canTakePhoto={viewModel.canImport && camera.isReady}
          canSubmit={viewModel.canSubmit}
          isImporting={viewModel.isImporting}
          isRetaking={retakeIndex !== null}
          onPickPhotos={viewModel.pickPhotos}
          onTakePhoto={viewModel.takePhoto}
          onSubmit={viewModel.submitPages}
          onCancelRetake={viewModel.clearSelection}
        />
      )}
      <DiscardDialog pageCount={pages.length} guard={viewModel.discardGuard} />
    </Screen>
  );
}
