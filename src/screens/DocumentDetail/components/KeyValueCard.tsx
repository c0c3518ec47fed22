import type { ReactElement } from 'react';
import { View } from 'react-native';

import { DueBadge } from '../../../components/DueBadge';
import { Icon } from '../../../components/Icon';
import { RowGroup } from '../../../components/RowGroup';
import { SourceCrop } from '../../../components/SourceCrop';
import { TextLink } from '../../../components/TextLink';
import { Typography } from '../../../components/Typography';
import type { DueState } from '../../../rules/dueState';
import type { ValueSource } from '../../../rules/valueSources';
import type { ColorToken } from '../../../theme';
import type { KeyValue } from '../services/keyValues';
import { AMOUNT_MAX_FONT_SCALE } from '../styles/DocumentDetailScreen.styles';
import { styles } from '../styles/KeyValueCard.styles';

const COUNTDOWN_COLORS: Partial<Record<DueState, ColorToken>> = {
  overdue: 'danger',
  dueSoon: 'warning',
};

interface KeyValueHandlers {
  onOpenSource: (source: ValueSource) => void;
  onAddValue: () => void;
}

export function KeyValueCard({
  keyValues,
  ...handlers
}: KeyValueHandlers & { keyValues: readonly KeyValue[] }): ReactElement {
  return (
    <RowGroup dividerInset={0} style={styles.card}>
      {keyValues.map(keyValue => (
        <KeyValueRow key={keyValue.field} {...keyValue} {...handlers} />
      ))}
    </RowGroup>
  );
}

function KeyValueRow({
  field,
  label,
  value,
  annotation,
  dueState,
  editNotice,
  source,
  onOpenSource,
  onAddValue,
}: KeyValue & KeyValueHandlers): ReactElement {
  const countdownColor = dueState && COUNTDOWN_COLORS[dueState];

  return (
    <View style={styles.row}>
      <View style={styles.labelLine}>
        <Typography variant="label" color="textMuted">
          {label}
        </Typography>
        {dueState && <DueBadge state={dueState} />}
      </View>
      {value === null ? (
        <View style={styles.labelLine}>
          <Typography variant="title" color="textMuted">
            {editNotice === null ? 'Not found' : 'Not set'}
          </Typography>
          <TextLink label={`Add ${label.toLowerCase()}`} onPress={onAddValue} />
        </View>
      ) : (
        <View accessible style={styles.valueLine}>
          <Typography
            variant="title"
            maxFontSizeMultiplier={AMOUNT_MAX_FONT_SCALE}
            tabular={field === 'amountYen'}
          >
            {value}
          </Typography>
          <Typography
            variant="bodySmall"
            color={countdownColor ?? 'textSecondary'}
            weight={countdownColor ? 'semibold' : 'regular'}
          >
            {annotation}
          </Typography>
        </View>
      )}
      {editNotice !== null && (
        <View style={styles.editNotice}>
          <Icon name="pencil-outline" size={14} />
          <Typography
            variant="caption"
            weight="medium"
            color="textSecondary"
            style={styles.editNoticeText}
          >
            {editNotice}
          </Typography>
        </View>
      )}
      {source && (
        <View style={styles.crop}>
          <SourceCrop source={source} onPress={onOpenSource} />
        </View>
      )}
    </View>
  );
}
