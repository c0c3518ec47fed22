import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Guide } from '../../../api/types';
import { Card } from '../../../components/Card';
import { Disclaimer } from '../../../components/Disclaimer';
import { Icon } from '../../../components/Icon';
import { SectionHeader } from '../../../components/SectionHeader';
import { Touchable } from '../../../components/Touchable';
import { Typography } from '../../../components/Typography';
import { formatDateWithoutWeekday } from '../../../utils/formatDate';
import { formatCheckedDate, GUIDE_TOPICS } from '../services/guideLabels';
import { styles } from '../styles/GuideArticle.styles';
import { CheckedLine } from './CheckedLine';
import { GuideBody } from './GuideBody';

interface GuideArticleProps {
  guide: Guide;
  onOpenUrl: (url: string) => void;
}

export function GuideArticle({
  guide,
  onOpenUrl,
}: GuideArticleProps): ReactElement {
  return (
    <>
      <View style={styles.heading}>
        <Typography variant="label" color="textMuted">
          {GUIDE_TOPICS[guide.topic].label}
        </Typography>
        <Typography role="heading" variant="display" style={styles.title}>
          {guide.title}
        </Typography>
        <CheckedLine guide={guide} />
      </View>
      <GuideBody markdown={guide.bodyMarkdown} />
      <Disclaimer text="Guidance only, not legal or tax advice." />

      <SectionHeader title="Official source" />
      <Touchable role="link" onPress={() => onOpenUrl(guide.sourceUrl)}>
        <Card style={styles.source}>
          <Typography weight="semibold">{guide.sourceName}</Typography>
          <View style={styles.sourceLink}>
            <Typography
              variant="bodySmall"
              color="primaryText"
              style={styles.sourceUrl}
            >
              {guide.sourceUrl}
            </Typography>
            <Icon
              name="open-in-new"
              size={16}
              color="primaryText"
              style={styles.sourceIcon}
            />
          </View>
          {guide.sourceDate !== null && (
            <Typography variant="caption" color="textMuted">
              Source dated {formatDateWithoutWeekday(guide.sourceDate)}
            </Typography>
          )}
          <Typography variant="caption" color="textMuted">
            {formatCheckedDate(guide)}
          </Typography>
        </Card>
      </Touchable>
    </>
  );
}
