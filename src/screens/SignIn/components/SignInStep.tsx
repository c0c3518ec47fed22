import type { ReactElement, ReactNode } from 'react';

import { Header } from '../../../components/Header';
import { Screen } from '../../../components/Screen';
import { Typography } from '../../../components/Typography';
import { styles } from '../styles/SignIn.styles';

interface SignInStepProps {
  title: string;
  description: ReactNode;
  onBack: () => void;
  children: ReactNode;
}

export function SignInStep({
  title,
  description,
  onBack,
  children,
}: SignInStepProps): ReactElement {
  return (
    <Screen scrollable header={<Header onBack={onBack} />}>
      <Typography role="heading" variant="display" style={styles.title}>
        {title}
      </Typography>
      <Typography color="textSecondary" style={styles.description}>
        {description}
      </Typography>
      {children}
    </Screen>
  );
}
