import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { FormField } from '../../components/FormField';
import { Spinner } from '../../components/Spinner';
import { TextLink } from '../../components/TextLink';
import { Emphasis, Typography } from '../../components/Typography';
import type { RootScreenProps } from '../../navigation/types';
import { CodeInput } from './components/CodeInput';
import { SignInStep } from './components/SignInStep';
import { styles } from './styles/SignIn.styles';
import { useCodeEntryViewModel } from './viewmodel/useCodeEntryViewModel';

export function CodeEntryScreen({
  route,
}: RootScreenProps<'CodeEntry'>): ReactElement {
  const { email } = route.params;
  const viewModel = useCodeEntryViewModel(email);
  const { status } = viewModel;

  return (
    <SignInStep
      title="Enter your code"
      description={
        <>
          We sent six digits to <Emphasis>{email}</Emphasis>.{'\n'}The code is
          valid for 10 minutes.
        </>
      }
      onBack={viewModel.goBack}
    >
      <FormField error={viewModel.errorMessage}>
        <CodeInput
          code={viewModel.code}
          invalid={status === 'rejected'}
          onChangeText={viewModel.changeCode}
        />
      </FormField>

      {status === 'verifyFailed' && (
        <Button
          label="Try again"
          onPress={viewModel.retryCode}
          style={styles.belowInput}
        />
      )}
      {status === 'resent' && (
        <Banner
          tone="success"
          title="We sent a new code"
          message="If it does not arrive, check your spam folder."
          style={styles.belowInput}
        />
      )}

      {viewModel.isBusy ? (
        <View style={styles.statusLine}>
          <Spinner size={16} />
          <Typography variant="bodySmall" color="textSecondary">
            {status === 'verifying'
              ? 'Checking your code'
              : 'Sending a new code'}
          </Typography>
        </View>
      ) : (
        <View style={[styles.statusLine, styles.links]}>
          <TextLink label="Send a new code" onPress={viewModel.resendCode} />
          <TextLink label="Change e-mail" onPress={viewModel.goBack} />
        </View>
      )}
    </SignInStep>
  );
}
