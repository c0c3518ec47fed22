import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Document } from '../../../api/types';
import { CATEGORIES } from '../../../components/CategoryIcon';
import { Icon } from '../../../components/Icon';
import { PageThumbnail } from '../../../components/PageThumbnail';
import { Touchable } from '../../../components/Touchable';
import { Typography } from '../../../components/Typography';
import { useIsNarrowLayout } from '../../../components/useIsNarrowLayout';
import { getSenderLabel } from '../../../rules/documentLabels';
import { styles } from '../styles/DocumentHeading.styles';

interface DocumentHeadingProps {
  document: Document;
  onOpenPage: (pageIndex: number) => void;
}

export function DocumentHeading({
  document,
  onOpenPage,
}: DocumentHeadingProps): ReactElement {
  const { pages, issuerJa } = document;
  const category = CATEGORIES[document.category];
  const visiblePages = pages.slice(0, useIsNarrowLayout() ? 1 : 2);
  const hiddenPageCount = pages.length - visiblePages.length;

  return (
    <View style={styles.heading}>
      <View style={styles.thumbnails}>
        {visiblePages.map(page => (
          <Touchable
            key={page.id}
            aria-label={`Open page ${page.index + 1} of ${pages.length}`}
            onPress={() => onOpenPage(page.index)}
          >
            <PageThumbnail
              documentId={document.id}
              page={page}
              badge={
                hiddenPageCount > 0 && page === visiblePages.at(-1)
                  ? `+${hiddenPageCount}`
                  : undefined
              }
            />
          </Touchable>
        ))}
      </View>
      <View style={styles.texts}>
        <View style={styles.category}>
          <Icon name={category.icon} size={16} color="textMuted" />
          <Typography variant="label" color="textMuted" style={styles.texts}>
            {category.label}
          </Typography>
        </View>
        <Typography role="heading" variant="heading">
          {document.titleEn}
        </Typography>
        <Typography variant="bodySmall" color="textSecondary">
          {getSenderLabel(document)}
        </Typography>
        {issuerJa !== '' && (
          <Typography
            selectable
            accessibilityLanguage="ja-JP"
            variant="caption"
            color="textMuted"
          >
            {issuerJa}
          </Typography>
        )}
      </View>
    </View>
  );
}
