import { Fragment, type ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '../../../components/Card';
import { Divider } from '../../../components/Divider';
import { Icon } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';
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
      <Card padded={false}>
        {titles.map((title, index) => (
          <Fragment key={title}>
            {index > 0 && <Divider inset={ROW_DIVIDER_INSET} />}
            <ListRow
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
          </Fragment>
        ))}
      </Card>
    </>
  );
}
