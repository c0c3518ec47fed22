import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { NextStep } from '../../../api/types';
import { RowGroup } from '../../../components/RowGroup';
import { SectionHeader } from '../../../components/SectionHeader';
import { Typography } from '../../../components/Typography';
import { CONTROL_DIVIDER_INSET, useStyles } from '../styles/CheckRow.styles';
import { CheckRow } from './CheckRow';

interface StepSectionProps {
  steps: readonly NextStep[];
  onCheckedChange: (stepId: string, checked: boolean) => void;
}

export function StepSection({
  steps,
  onCheckedChange,
}: StepSectionProps): ReactElement {
  const styles = useStyles();
  const checkedCount = steps.filter(({ checked }) => checked).length;

  return (
    <>
      <SectionHeader
        title="Next steps"
        detail={`${checkedCount} of ${steps.length} done`}
      />
      <RowGroup dividerInset={CONTROL_DIVIDER_INSET}>
        {steps.map(({ id, text, checked }, index) => (
          <CheckRow
            key={id}
            label={`Step ${index + 1}: ${text}`}
            checked={checked}
            onChange={isChecked => onCheckedChange(id, isChecked)}
            style={styles.step}
          >
            <View style={styles.stepTexts}>
              <Typography
                tabular
                color="textMuted"
              >{`${index + 1}.`}</Typography>
              <Typography
                color={checked ? 'textMuted' : 'text'}
                style={styles.shrinkable}
              >
                {text}
              </Typography>
            </View>
          </CheckRow>
        ))}
      </RowGroup>
    </>
  );
}
