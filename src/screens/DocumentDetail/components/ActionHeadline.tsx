import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { DueBadge } from '../../../components/DueBadge';
import { Typography } from '../../../components/Typography';
import type { Headline } from '../services/headlineParts';
import { AMOUNT_MAX_FONT_SCALE } from '../styles/DocumentDetailScreen.styles';
import { styles } from '../styles/DocumentOverview.styles';

// "Pay ¥32,500" and "by Mon 1 Feb" take a line each; a single word stays with its neighbor.
function joinPhrases(action: string, timing: string): string {
  const separator = action.includes(' ') && timing.includes(' ') ? '\n' : ' ';
  return `${action}${separator}${timing}`;
}

interface ActionHeadlineProps {
  headline: Headline;
  completionText: string | null;
  summary?: string;
  /** Shown between the headline and the summary. */
  children?: ReactNode;
}

export function ActionHeadline({
  headline,
  completionText,
  summary,
  children,
}: ActionHeadlineProps): ReactElement {
  const { action, timing, incomingAmount, alert, detail } = headline;

  return (
    <View style={styles.stack}>
      {completionText !== null && (
        <View style={styles.badge}>
          <DueBadge state="done" />
        </View>
      )}
      <View aria-live="polite" style={styles.headline}>
        <Typography
          role="heading"
          variant="display"
          maxFontSizeMultiplier={AMOUNT_MAX_FONT_SCALE}
        >
          {timing === undefined ? action : joinPhrases(action, timing)}
          {incomingAmount !== undefined && (
            <Typography
              variant="display"
              maxFontSizeMultiplier={AMOUNT_MAX_FONT_SCALE}
              color="success"
            >{` ${incomingAmount}`}</Typography>
          )}
        </Typography>
        {alert !== undefined && (
          <Typography variant="heading" color="danger">
            {alert}
          </Typography>
        )}
        {detail !== undefined && (
          <Typography variant="heading">{detail}</Typography>
        )}
      </View>
      {children}
      {completionText !== null && (
        <Typography color="textSecondary">{completionText}</Typography>
      )}
      {summary !== undefined && (
        <Typography selectable color="textSecondary">
          {summary}
        </Typography>
      )}
    </View>
  );
}
