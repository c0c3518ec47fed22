import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '../../../components/Button';
import { Footer } from '../../../components/Footer';
import { Spinner } from '../../../components/Spinner';
import { Touchable } from '../../../components/Touchable';
import { BAR_MAX_FONT_SCALE } from '../../../theme';
import { useStyles } from '../styles/ControlRow.styles';

interface ShutterRowProps {
  canPickPhotos: boolean;
  canTakePhoto: boolean;
  canSubmit: boolean;
  isImporting: boolean;
  isRetaking: boolean;
  onPickPhotos: () => void;
  onTakePhoto: () => void;
  onSubmit: () => void;
  onCancelRetake: () => void;
}

export function ShutterRow({
  canPickPhotos,
  canTakePhoto,
  canSubmit,
  isImporting,
  isRetaking,
  onPickPhotos,
  onTakePhoto,
  onSubmit,
  onCancelRetake,
}: ShutterRowProps): ReactElement {
  const styles = useStyles();
  const buttonProps = {
    maxFontSizeMultiplier: BAR_MAX_FONT_SCALE,
    style: styles.sideButton,
  };

  return (
    <Footer transparent>
      <View style={styles.row}>
        <Button
          {...buttonProps}
          label="Library"
          variant="neutral"
          icon="image-outline"
          disabled={!canPickPhotos}
          onPress={onPickPhotos}
        />
        <Touchable
          aria-label="Take photo"
          aria-busy={isImporting}
          disabled={!canTakePhoto}
          onPress={onTakePhoto}
          style={[styles.shutter, !canTakePhoto && styles.disabledShutter]}
        >
          <View
            style={[
              styles.shutterFill,
              !canTakePhoto && styles.disabledShutterFill,
            ]}
          >
            {isImporting && <Spinner size={24} color="text" />}
          </View>
        </Touchable>
        {isRetaking ? (
          <Button
            {...buttonProps}
            label="Cancel"
            variant="neutral"
            disabled={isImporting}
            onPress={onCancelRetake}
          />
        ) : (
          <Button
            {...buttonProps}
            label="Submit"
            disabled={!canSubmit}
            onPress={onSubmit}
          />
        )}
      </View>
    </Footer>
  );
}
