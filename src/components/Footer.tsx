import { type ReactElement, type ReactNode, useState } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '../theme';
import { useStyles } from './styles/Footer.styles';
import { usePublishFooterHeight } from './useFooterHeight';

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
  const [height, setHeight] = useState(0);
  usePublishFooterHeight(height);

  return (
    <View
      onLayout={event => setHeight(event.nativeEvent.layout.height)}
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
