import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useReorderableDrag } from 'react-native-reorderable-list';

import { Touchable } from '../../../components/Touchable';
import { Typography } from '../../../components/Typography';
import type { LocalImage } from '../../../platform';
import { BAR_MAX_FONT_SCALE } from '../../../theme';
import { useStyles } from '../styles/PageStrip.styles';
import { DraftImage } from './DraftImage';

const LONG_PRESS_DELAY_MS = 300;

// A screen reader cannot drag, so it reorders through these actions.
const MOVE_ACTIONS = [
  { name: 'moveEarlier', label: 'Move earlier' },
  { name: 'moveLater', label: 'Move later' },
];

interface PageTileProps {
  page: LocalImage;
  index: number;
  pageCount: number;
  isHighlighted: boolean;
  disabled: boolean;
  onPress: () => void;
  onMove: (toIndex: number) => void;
}

export function PageTile({
  page,
  index,
  pageCount,
  isHighlighted,
  disabled,
  onPress,
  onMove,
}: PageTileProps): ReactElement {
  const styles = useStyles();
  const startDrag = useReorderableDrag();

  function handleMoveAction(actionName: string): void {
    const toIndex = actionName === 'moveEarlier' ? index - 1 : index + 1;
    if (!disabled && toIndex >= 0 && toIndex < pageCount) {
      onMove(toIndex);
    }
  }

  return (
    <Touchable
      aria-label={`Page ${index + 1}`}
      aria-selected={isHighlighted}
      accessibilityActions={MOVE_ACTIONS}
      onAccessibilityAction={event =>
        handleMoveAction(event.nativeEvent.actionName)
      }
      disabled={disabled}
      delayLongPress={LONG_PRESS_DELAY_MS}
      onLongPress={startDrag}
      onPress={onPress}
      style={[styles.tile, isHighlighted && styles.highlightedTile]}
    >
      <DraftImage page={page} style={styles.thumbnail} />
      <View style={styles.pageNumber}>
        <Typography
          variant="caption"
          weight="bold"
          maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
        >
          {index + 1}
        </Typography>
      </View>
    </Touchable>
  );
}
