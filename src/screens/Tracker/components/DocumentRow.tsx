import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import type { Document } from '../../../api/types';
import { CategoryIcon } from '../../../components/CategoryIcon';
import { DUE_BADGES, DueBadge } from '../../../components/DueBadge';
import { Touchable } from '../../../components/Touchable';
import {
  Emphasis,
  Typography,
  type TypographyProps,
} from '../../../components/Typography';
import { useIsNarrowLayout } from '../../../components/useIsNarrowLayout';
import type { CalendarDate } from '../../../utils/calendarDate';
import { type ColoredText, describeRow } from '../services/rowContent';
import type { GroupPosition } from '../services/trackerItems';
import { styles } from '../styles/Row.styles';
import { GroupCell } from './GroupCell';

const NO_BREAK_SPACE = '\u00a0';

// A longer date and countdown would wrap beside the badge, just after their separator.
const MAX_DATE_LINE_LENGTH = 28;

interface DocumentRowProps extends GroupPosition {
  document: Document;
  today: CalendarDate;
  onPress: (documentId: string) => void;
}

/** Muted text is regular; text in any other color is semibold. */
function RowText({
  text,
  color,
  ...typographyProps
}: ColoredText & TypographyProps): ReactElement {
  return (
    <Typography
      {...typographyProps}
      color={color}
      weight={color === 'textMuted' ? 'regular' : 'semibold'}
    >
      {text}
    </Typography>
  );
}

function DocumentRowView({
  document,
  today,
  isFirst,
  isLast,
  onPress,
}: DocumentRowProps): ReactElement {
  const isNarrow = useIsNarrowLayout();
  const { dueState, sender, date, countdown, amount, annotation } = describeRow(
    document,
    today,
  );
  const badge = DUE_BADGES[dueState];
  const isDateLineSplit =
    isNarrow || `${date}${countdown}`.length > MAX_DATE_LINE_LENGTH;
  const spokenParts = [
    document.titleEn,
    sender,
    amount?.text,
    annotation?.text,
    date,
    countdown,
    badge.label,
  ];

  return (
    <GroupCell isFirst={isFirst} isLast={isLast}>
      <Touchable
        testID="document-row"
        aria-label={spokenParts.filter(Boolean).join(', ')}
        onPress={() => onPress(document.id)}
        style={styles.row}
      >
        <CategoryIcon category={document.category} />
        <View style={styles.lines}>
          <View style={[styles.line, styles.titleLine]}>
            <RowText
              text={document.titleEn}
              color={document.done ? 'textMuted' : 'text'}
              numberOfLines={isNarrow ? 2 : 1}
              style={styles.leadingText}
            />
            {amount && <RowText {...amount} tabular />}
          </View>
          <View style={styles.line}>
            <Typography
              variant="bodySmall"
              color="textSecondary"
              numberOfLines={1}
              style={styles.leadingText}
            >
              {sender}
            </Typography>
            {annotation && <RowText {...annotation} variant="caption" />}
          </View>
          <View style={[styles.line, styles.dateLine]}>
            <Typography
              variant="caption"
              color="textMuted"
              style={styles.leadingText}
            >
              {date}
              {countdown && (isDateLineSplit ? '\n' : ' · ')}
              {countdown && (
                <Emphasis color={badge.color}>
                  {countdown.replaceAll(' ', NO_BREAK_SPACE)}
                </Emphasis>
              )}
            </Typography>
            <DueBadge state={dueState} />
          </View>
        </View>
      </Touchable>
    </GroupCell>
  );
}

export const DocumentRow = memo(DocumentRowView);
