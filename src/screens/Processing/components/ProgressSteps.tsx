import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';
import { RowGroup } from '../../../components/RowGroup';
import { SectionHeader } from '../../../components/SectionHeader';
import { formatCount } from '../../../utils/formatNumber';
import {
  ROW_DIVIDER_INSET,
  ROW_ICON_SIZE,
  styles,
} from '../styles/ProcessingScreen.styles';

interface ProgressStepsProps {
  pageCount: number;
  isUploaded: boolean;
  currentStepIcon: ReactElement;
}

function StepIcon({ isComplete }: { isComplete: boolean }): ReactElement {
  return isComplete ? (
    <Icon name="check-circle" size={ROW_ICON_SIZE} color="success" />
  ) : (
    <Icon name="circle-outline" size={ROW_ICON_SIZE} color="textMuted" />
  );
}

export function ProgressSteps({
  pageCount,
  isUploaded,
  currentStepIcon,
}: ProgressStepsProps): ReactElement {
  const pagesText = formatCount(pageCount, 'page');
  const titles = [
    isUploaded ? `${pagesText} uploaded` : `Uploading ${pagesText}`,
    'Finding dates and amounts',
    'Adding to your Tracker',
  ];
  const currentIndex = isUploaded ? 1 : 0;

  return (
    <>
      <SectionHeader
        title="Progress"
        detail={`Step ${currentIndex + 1} of ${titles.length}`}
      />
      <RowGroup dividerInset={ROW_DIVIDER_INSET}>
        {titles.map((title, index) => (
          <ListRow
            key={title}
            title={title}
            titleWeight={index === currentIndex ? 'semibold' : 'regular'}
            disabled={index > currentIndex}
            leading={
              <View style={styles.rowIcon}>
                {index === currentIndex ? (
                  currentStepIcon
                ) : (
                  <StepIcon isComplete={index < currentIndex} />
                )}
              </View>
            }
          />
        ))}
      </RowGroup>
    </>
  );
}
