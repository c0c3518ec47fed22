import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '../theme';
import { useStyles } from './styles/Footer.styles';

interface FooterProps {
  /** Omits the surface fill and the top border. */
  transparent?: boolean;
  horizontal?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Footer({
  transparent = false,
  horizontal = false,
  style,
  children,
}: FooterProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  return (
    <View
      style={[
        styles.footer,
        !transparent && styles.filled,
        horizontal && styles.horizontal,
        {
          paddingBottom: Math.max(
            insets.bottom + spacing.xs,
            spacing.rowPadding,
          ),
        },
        style,
      ]}
    >
      {children}
    </View>
  );
}
