import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Footer } from '../../../components/Footer';
import { PageThumbnail } from '../../../components/PageThumbnail';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { Touchable } from '../../../components/Touchable';
import { Typography } from '../../../components/Typography';
import { useIsNarrowLayout } from '../../../components/useIsNarrowLayout';
import { BAR_MAX_FONT_SCALE } from '../../../theme';
import { useStyles } from '../styles/ZoomControls.styles';
import type { PageZoomViewModel } from '../viewmodel/usePageZoomViewModel';

// More thumbnails than this take a row of their own.
const MAX_INLINE_PAGE_COUNT = 2;

export function ZoomControls({
  viewModel,
}: {
  viewModel: PageZoomViewModel;
}): ReactElement {
  const styles = useStyles();
  const isNarrow = useIsNarrowLayout();
  const { document, target, modeOptions } = viewModel;
  const isStacked = document.pages.length > MAX_INLINE_PAGE_COUNT;

  return (
    <Footer style={styles.footer}>
      <View style={[styles.summary, !isStacked && styles.inlineSummary]}>
        <View
          accessible
          aria-live="polite"
          style={!isStacked && styles.inlineCaption}
        >
          <Typography
            variant="label"
            color="textMuted"
            maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
          >
            {target ? 'On your letter' : 'Your letter'}
          </Typography>
          <Typography
            variant={target && !isNarrow ? 'title' : 'heading'}
            numberOfLines={target ? 2 : 1}
            maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
            style={styles.captionTitle}
          >
            {target?.region.printedText ?? document.titleEn}
          </Typography>
          <Typography
            variant="bodySmall"
            color="textSecondary"
            maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
          >
            {target?.interpretation ?? 'Pinch to zoom'}
          </Typography>
        </View>
        {document.pages.length > 1 && (
          <View role="radiogroup" aria-label="Pages" style={styles.pages}>
            {document.pages.map(page => {
              const isSelected = page.id === viewModel.page.id;
              return (
                <Touchable
                  key={page.id}
                  role="radio"
                  aria-label={`Page ${page.index + 1}`}
                  aria-checked={isSelected}
                  onPress={() => viewModel.selectPage(page.index)}
                  style={[styles.page, isSelected && styles.selectedPage]}
                >
                  <PageThumbnail
                    documentId={document.id}
                    page={page}
                    badge={`${page.index + 1}`}
                    compact={isNarrow || isStacked}
                  />
                </Touchable>
              );
            })}
          </View>
        )}
      </View>
      {modeOptions.length > 1 && (
        <SegmentedControl
          label="Zoom to"
          options={modeOptions}
          value={viewModel.mode}
          onChange={viewModel.selectMode}
        />
      )}
    </Footer>
  );
}
