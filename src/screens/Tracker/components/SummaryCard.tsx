import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '../../../components/Card';
import { Divider } from '../../../components/Divider';
import { DUE_BADGES } from '../../../components/DueBadge';
import { QuotaRow } from '../../../components/QuotaRow';
import { Typography } from '../../../components/Typography';
import { useIsNarrowLayout } from '../../../components/useIsNarrowLayout';
import type { DueState } from '../../../rules/dueState';
import type { ScanQuota } from '../../../rules/quota';
import { formatCount, formatYen } from '../../../utils/formatNumber';
import type { TrackerSummary } from '../services/trackerSummary';
import { useStyles } from '../styles/SummaryCard.styles';

/** From this total on, the display size no longer fits beside the counts. */
const LONG_TOTAL_YEN = 10_000_000;

interface SummaryCardProps {
  summary: TrackerSummary;
  quota: ScanQuota | null;
  onGetPremium?: () => void;
}

export function SummaryCard({
  summary,
  quota,
  onGetPremium,
}: SummaryCardProps): ReactElement {
  const styles = useStyles();
  const isNarrow = useIsNarrowLayout();
  const isTotalCompact = isNarrow || summary.totalYen >= LONG_TOTAL_YEN;

  return (
    <Card padded={false}>
      <View style={styles.figures}>
        <View accessible style={styles.total}>
          <Typography
            variant="label"
            color="textMuted"
            style={styles.totalLabel}
          >
            Total to pay
          </Typography>
          <Typography
            tabular
            variant={isTotalCompact ? 'title' : 'display'}
            numberOfLines={1}
            adjustsFontSizeToFit
          >
            {formatYen(summary.totalYen)}
          </Typography>
          <Typography variant="caption" color="textMuted">
            {summary.paymentCount === 0
              ? 'No open payments'
              : formatCount(summary.paymentCount, 'open payment')}
          </Typography>
        </View>
        <View style={styles.counts}>
          <DueCount state="overdue" count={summary.overdueCount} />
          <DueCount state="dueSoon" count={summary.dueSoonCount} />
        </View>
      </View>
      {quota && (
        <>
          <Divider />
          <QuotaRow quota={quota} onGetPremium={onGetPremium} />
        </>
      )}
    </Card>
  );
}

function DueCount({
  state,
  count,
}: {
  state: DueState;
  count: number;
}): ReactElement {
  const styles = useStyles();
  const { label, color } = DUE_BADGES[state];

  return (
    <View accessible style={styles.count}>
      <Typography
        tabular
        variant="title"
        color={count > 0 ? color : 'textMuted'}
      >
        {count}
      </Typography>
      <Typography variant="caption" color="textMuted">
        {label}
      </Typography>
    </View>
  );
}
