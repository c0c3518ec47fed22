import type { ReactElement } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import Animated from 'react-native-reanimated';

import { Icon, type IconName } from './Icon';
import { fadeInAnimation } from './styles/animations';
import { useStyles } from './styles/InverseNotice.styles';
import { Typography } from './Typography';
import { useAnnouncement } from './useAnnouncement';

interface InverseNoticeProps {
  icon: IconName;
  message: string;
  style?: StyleProp<ViewStyle>;
}

/** A one-line status in inverted colors: the body of the offline banner and of toasts. */
export function InverseNotice({
  icon,
  message,
  style,
}: InverseNoticeProps): ReactElement {
  const styles = useStyles();
  useAnnouncement(message);

  return (
    <Animated.View style={[styles.notice, fadeInAnimation, style]}>
      <Icon name={icon} color="surface" />
      <View accessible role="status" style={styles.message}>
        <Typography variant="bodySmall" weight="semibold" color="surface">
          {message}
        </Typography>
      </View>
    </Animated.View>
  );
}
