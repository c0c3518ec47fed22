import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import ReorderableList from 'react-native-reorderable-list';

import { Typography } from '../../../components/Typography';
import { useAnnouncement } from '../../../components/useAnnouncement';
import type { LocalImage } from '../../../platform';
import { MAX_PAGE_COUNT } from '../../../store';
import { BAR_MAX_FONT_SCALE, durations } from '../../../theme';
import { STRIP_SIDE_MARGIN, useStyles } from '../styles/PageStrip.styles';
import { PageTile } from './PageTile';

const SLOT_INDEXES = [...Array(MAX_PAGE_COUNT).keys()];
const CAPTION_PROPS = {
  variant: 'caption',
  maxFontSizeMultiplier: BAR_MAX_FONT_SCALE,
} as const;

interface PageStripProps {
  pages: LocalImage[];
  highlightedIndex: number | null;
  isImporting: boolean;
  onPressPage: (index: number) => void;
  onMovePage: (fromIndex: number, toIndex: number) => void;
}

export function PageStrip({
  pages,
  highlightedIndex,
  isImporting,
  onPressPage,
  onMovePage,
}: PageStripProps): ReactElement {
  const styles = useStyles();
  const { width } = useWindowDimensions();
  const slotStyle = [
    styles.slot,
    { width: (width - 2 * STRIP_SIDE_MARGIN) / MAX_PAGE_COUNT },
  ];
  const countText = `${pages.length} of ${MAX_PAGE_COUNT} pages`;
  useAnnouncement(countText);

  return (
    <View>
      <View style={styles.captions}>
        <Typography {...CAPTION_PROPS} weight="semibold">
          {countText}
        </Typography>
        {pages.length > 0 && (
          <Typography {...CAPTION_PROPS} color="textMuted">
            {pages.length > 1 ? 'Tap to edit, hold to reorder' : 'Tap to edit'}
          </Typography>
        )}
      </View>
      <View style={styles.strip}>
        <View aria-hidden style={styles.emptySlots}>
          {SLOT_INDEXES.slice(pages.length).map(index => (
            <View key={index} style={slotStyle}>
              <View style={styles.emptyTile}>
                <Typography {...CAPTION_PROPS} color="textMuted">
                  {index + 1}
                </Typography>
              </View>
            </View>
          ))}
        </View>
        <ReorderableList
          horizontal
          bounces={false}
          showsHorizontalScrollIndicator={false}
          data={pages}
          keyExtractor={page => page.uri}
          animationDuration={durations.reorder}
          onReorder={({ from, to }) => onMovePage(from, to)}
          renderItem={({ item, index }) => (
            <View style={slotStyle}>
              <PageTile
                page={item}
                index={index}
                pageCount={pages.length}
                isHighlighted={index === highlightedIndex}
                disabled={isImporting}
                onPress={() => onPressPage(index)}
                onMove={toIndex => onMovePage(index, toIndex)}
              />
            </View>
          )}
        />
      </View>
    </View>
  );
}
