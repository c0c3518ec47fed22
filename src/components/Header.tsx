import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { BAR_MAX_FONT_SCALE } from '../theme';
import { IconButton } from './IconButton';
import { styles } from './styles/Header.styles';
import { TextLink } from './TextLink';
import { Typography } from './Typography';

interface HeaderProps {
  title?: string;
  onBack?: () => void;
  onClose?: () => void;
  leading?: ReactNode;
  trailing?: ReactNode;
}

export function Header({
  title,
  onBack,
  onClose,
  leading,
  trailing,
}: HeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <View style={styles.side}>
        {onBack && (
          <IconButton
            icon="chevron-left"
            size={32}
            label="Back"
            onPress={onBack}
          />
        )}
        {onClose && <IconButton icon="close" label="Close" onPress={onClose} />}
        {leading}
      </View>
      {title !== undefined && (
        <Typography
          role="heading"
          weight="semibold"
          numberOfLines={1}
          maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
          style={styles.title}
        >
          {title}
        </Typography>
      )}
      <View style={[styles.side, styles.trailing]}>{trailing}</View>
    </View>
  );
}

interface HeaderActionProps {
  label: string;
  onPress: () => void;
}

/** A text action for the `leading` or `trailing` slot of a Header. */
export function HeaderAction({
  label,
  onPress,
}: HeaderActionProps): ReactElement {
  return (
    <TextLink
      label={label}
      variant="body"
      weight="medium"
      maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
      onPress={onPress}
      style={styles.action}
    />
  );
}
