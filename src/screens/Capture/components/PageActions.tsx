import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '../../../components/Button';
import { Footer } from '../../../components/Footer';
import { BAR_MAX_FONT_SCALE } from '../../../theme';
import { useStyles } from '../styles/ControlRow.styles';

interface PageActionsProps {
  disabled: boolean;
  onRetake: () => void;
  onDelete: () => void;
}

export function PageActions({
  disabled,
  onRetake,
  onDelete,
}: PageActionsProps): ReactElement {
  const styles = useStyles();
  const buttonProps = {
    variant: 'neutral',
    disabled,
    maxFontSizeMultiplier: BAR_MAX_FONT_SCALE,
    style: styles.pageAction,
  } as const;

  return (
    <Footer transparent>
      <View style={styles.row}>
        <Button
          {...buttonProps}
          label="Retake"
          icon="camera-retake-outline"
          onPress={onRetake}
        />
        <Button
          {...buttonProps}
          label="Delete"
          icon="trash-can-outline"
          color="danger"
          onPress={onDelete}
        />
      </View>
    </Footer>
  );
}
