import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Badge } from '../../../components/Badge';
import { Radio } from '../../../components/Radio';
import { Touchable } from '../../../components/Touchable';
import { Typography } from '../../../components/Typography';
import type { PlanOffer } from '../services/planOffers';
import { useStyles } from '../styles/PlanOption.styles';

interface PlanOptionProps {
  offer: PlanOffer;
  selected: boolean;
  disabled: boolean;
  onPress: () => void;
}

export function PlanOption({
  offer,
  selected,
  disabled,
  onPress,
}: PlanOptionProps): ReactElement {
  const styles = useStyles();

  return (
    <Touchable
      role="radio"
      aria-checked={selected}
      disabled={disabled}
      onPress={onPress}
      style={[styles.option, selected && styles.selected]}
    >
      <Radio checked={selected} />
      <View style={styles.texts}>
        <View style={styles.nameLine}>
          <Typography weight="semibold">{offer.name}</Typography>
          {offer.savingPercent !== null && (
            <Badge
              label={`Save ${offer.savingPercent}%`}
              color="success"
              fill="successSubtle"
            />
          )}
        </View>
        <Typography variant="bodySmall" color="textSecondary">
          {offer.description}
        </Typography>
      </View>
      <View style={styles.price}>
        <Typography tabular variant="heading">
          {offer.displayPrice}
        </Typography>
        <Typography variant="caption" color="textSecondary">
          {offer.period}
        </Typography>
      </View>
    </Touchable>
  );
}
