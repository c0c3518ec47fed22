import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import Animated from 'react-native-reanimated';

import { type ColorToken, useTheme } from '../theme';
import { Icon, type IconName } from './Icon';
import { fadeInAnimation } from './styles/animations';
import { styles } from './styles/Banner.styles';
import { Typography } from './Typography';
import { useAnnouncement } from './useAnnouncement';

type BannerTone = 'info' | 'success' | 'warning' | 'danger';

const TONES: Record<
  BannerTone,
  { fill: ColorToken; accent: ColorToken; icon: IconName }
> = {
  info: { fill: 'surfaceMuted', accent: 'text', icon: 'information-outline' },
  success: { fill: 'successSubtle', accent: 'success', icon: 'check-circle' },
  warning: { fill: 'warningSubtle', accent: 'warning', icon: 'alert-outline' },
  danger: { fill: 'dangerSubtle', accent: 'danger', icon: 'alert-circle' },
};

export interface BannerProps {
  tone: BannerTone;
  title: string;
  message?: string;
  icon?: IconName;
  style?: StyleProp<ViewStyle>;
  /** Actions, shown at full width below the text. */
  children?: ReactNode;
}

export function Banner({
  tone,
  title,
  message,
  icon,
  style,
  children,
}: BannerProps): ReactElement {
  const { colors } = useTheme();
  const appearance = TONES[tone];
  useAnnouncement(title);

  return (
    <Animated.View
      style={[
        styles.banner,
        fadeInAnimation,
        { backgroundColor: colors[appearance.fill] },
        style,
      ]}
    >
      <View accessible role="alert" style={styles.body}>
        <Icon name={icon ?? appearance.icon} color={appearance.accent} />
        <View style={styles.texts}>
          <Typography
            variant="bodySmall"
            weight="semibold"
            color={appearance.accent}
          >
            {title}
          </Typography>
          {message !== undefined && (
            <Typography variant="bodySmall">{message}</Typography>
          )}
        </View>
      </View>
      {children}
    </Animated.View>
  );
}
