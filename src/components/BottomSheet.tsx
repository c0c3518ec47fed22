import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { BaseModal, type ModalVisibilityProps } from './BaseModal';
import { IconButton } from './IconButton';
import { useListContentStyle } from './Screen';
import { useStyles } from './styles/BottomSheet.styles';
import { Typography } from './Typography';

interface BottomSheetProps extends ModalVisibilityProps {
  title: string;
  subtitle?: string;
  children: ReactNode;
}

export function BottomSheet({
  title,
  subtitle,
  children,
  ...visibilityProps
}: BottomSheetProps): ReactElement {
  const styles = useStyles();
  const contentStyle = useListContentStyle();

  return (
    <BaseModal {...visibilityProps} position="bottom">
      <View style={styles.sheet}>
        <View style={styles.handle} />
        <View style={styles.header}>
          <Typography role="heading" variant="title" style={styles.title}>
            {title}
          </Typography>
          <IconButton
            icon="close"
            label="Close"
            onPress={visibilityProps.onClose}
          />
        </View>
        <ScrollView
          bounces={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={contentStyle}
        >
          {subtitle !== undefined && (
            <Typography
              variant="bodySmall"
              color="textSecondary"
              style={styles.subtitle}
            >
              {subtitle}
            </Typography>
          )}
          {children}
        </ScrollView>
      </View>
    </BaseModal>
  );
}
