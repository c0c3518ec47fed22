import type { ReactElement } from 'react';

import { Button } from '../../components/Button';
import { TextField } from '../../components/TextField';
import { SignInStep } from './components/SignInStep';
import { styles } from './styles/SignIn.styles';
import { useEmailEntryViewModel } from './viewmodel/useEmailEntryViewModel';

export function EmailEntryScreen(): ReactElement {
  const viewModel = useEmailEntryViewModel();

  return (
    <SignInStep
      title="Enter your e-mail"
      description="We will send you a six-digit code. If you are new, this creates your account."
      onBack={viewModel.goBack}
    >
      <TextField
        label="E-mail"
        placeholder="name@example.com"
        value={viewModel.input}
        error={viewModel.errorMessage}
        autoFocus
        autoCapitalize="none"
        autoComplete="email"
        autoCorrect={false}
        inputMode="email"
        enterKeyHint="send"
        submitBehavior="submit"
        onChangeText={viewModel.changeInput}
        onSubmitEditing={viewModel.sendCode}
      />
      <Button
        label="Send code"
        loading={viewModel.isSending}
        onPress={viewModel.sendCode}
        style={styles.belowInput}
      />
    </SignInStep>
  );
}
