import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppIcon } from '../../components/AppIcon';
import { Button } from '../../components/Button';
import { DISCLAIMER_TEXT } from '../../components/Disclaimer';
import { Screen } from '../../components/Screen';
import { Typography } from '../../components/Typography';
import { useIsShortLayout } from '../../components/useIsShortLayout';
import { BAR_MAX_FONT_SCALE } from '../../theme';
import { AppleButton } from './components/AppleButton';
import { ScanExample } from './components/ScanExample';
import { WelcomeNotice } from './components/WelcomeNotice';
import { useStyles } from './styles/WelcomeScreen.styles';
import { useWelcomeViewModel } from './viewmodel/useWelcomeViewModel';

export function WelcomeScreen(): ReactElement {
  const styles = useStyles();
  const isShort = useIsShortLayout();
  const viewModel = useWelcomeViewModel();
  const { notice } = viewModel;
  // Beside a notice about their account, users would take the example for their own bill.
  const showsExample = notice === null;

  return (
    <Screen scrollable contentStyle={styles.content}>
      <View style={styles.brand}>
        <AppIcon size={44} />
        <Typography
          variant="title"
          maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
          style={styles.brandName}
        >
          Todoku
        </Typography>
        <Button
          variant="text"
          icon="book-open-variant-outline"
          label="Guides"
          maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
          onPress={viewModel.openGuides}
          style={styles.guidesLink}
        />
      </View>

      <View style={styles.group}>
        <Typography role="heading" variant="display">
          {'Japanese mail,\nin plain English.'}
        </Typography>
        <Typography color="textSecondary">
          Know what it is, what to pay and by when.
        </Typography>
      </View>

      {showsExample && <ScanExample showsLetter={!isShort} />}

      <View style={styles.group}>
        {notice && (
          <WelcomeNotice
            kind={notice}
            onManageSubscription={viewModel.openSubscriptionPage}
          />
        )}
        {viewModel.isAppleAvailable && (
          <AppleButton
            loading={viewModel.isSigningIn}
            onPress={viewModel.startAppleSignIn}
          />
        )}
        <Button
          variant={viewModel.isAppleAvailable ? 'secondary' : 'primary'}
          icon="email-outline"
          label="Sign in by e-mail code"
          onPress={viewModel.openEmailEntry}
        />
        <Typography
          variant="caption"
          color="textMuted"
          align="center"
          style={styles.disclaimer}
        >
          {DISCLAIMER_TEXT}
        </Typography>
      </View>
    </Screen>
  );
}
