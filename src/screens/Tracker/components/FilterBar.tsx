import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';
import { Typography } from '../../../components/Typography';
import { useIsNarrowLayout } from '../../../components/useIsNarrowLayout';
import type { TrackerFilter } from '../services/trackerItems';
import { useStyles } from '../styles/FilterBar.styles';

const FILTERS: readonly { value: TrackerFilter; label: string }[] = [
  { value: 'all', label: 'All' },
  { value: 'open', label: 'Open' },
  { value: 'done', label: 'Done' },
];

interface FilterBarProps {
  filter: TrackerFilter;
  onFilterChange: (filter: TrackerFilter) => void;
  onOpenSearch: () => void;
}

export function FilterBar({
  filter,
  onFilterChange,
  onOpenSearch,
}: FilterBarProps): ReactElement {
  const styles = useStyles();
  const isNarrow = useIsNarrowLayout();

  return (
    <View style={styles.bar}>
      <View role="radiogroup" aria-label="Filter" style={styles.chips}>
        {FILTERS.map(({ value, label }) => (
          <FilterChip
            key={value}
            label={label}
            selected={value === filter}
            onPress={() => onFilterChange(value)}
          />
        ))}
      </View>
      <Touchable
        aria-label="Search"
        onPress={onOpenSearch}
        style={[styles.target, styles.searchTarget]}
      >
        <View style={[styles.search, isNarrow && styles.iconOnly]}>
          <Icon name="magnify" color="textMuted" />
          {!isNarrow && (
            <Typography variant="bodySmall" color="textMuted">
              Search
            </Typography>
          )}
        </View>
      </Touchable>
    </View>
  );
}

interface FilterChipProps {
  label: string;
  selected: boolean;
  onPress: () => void;
}

function FilterChip({
  label,
  selected,
  onPress,
}: FilterChipProps): ReactElement {
  const styles = useStyles();

  return (
    <Touchable
      role="radio"
      aria-checked={selected}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.chip, selected && styles.selectedChip]}>
        <Typography
          variant="bodySmall"
          weight={selected ? 'semibold' : 'medium'}
          color={selected ? 'primaryText' : 'textSecondary'}
        >
          {label}
        </Typography>
      </View>
    </Touchable>
  );
}
