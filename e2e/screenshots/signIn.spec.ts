import { captureState } from './captureState';
import {
  failRequests,
  fillField,
  signIn,
  stallRequests,
  startPremium,
  type Step,
  updateSettings,
} from './steps';

const EMAIL_BUTTON = 'Sign in by e-mail code';

const requestCode: Step = ({ app }) => app.requestCode();
const enterIncorrectCode: Step = ({ app }) => app.enterIncorrectCode();
const deleteAccount: Step = ({ app }) => app.deleteAccount();
const expireSession: Step = async ({ account, phone }) => {
  await account.expireSessions();
  await phone.foregroundApp();
};

captureState('welcome', [], EMAIL_BUTTON);
captureState('welcome-expired', [signIn, expireSession], /has expired/);
captureState(
  'welcome-account-deleted',
  [startPremium, signIn, deleteAccount],
  /has been deleted/,
);
captureState(
  'welcome-apple-failed',
  [updateSettings({ appleSignIn: 'fail' }), 'Sign in with Apple'],
  /could not sign you in/,
);

captureState('email', [EMAIL_BUTTON], 'Enter your e-mail');
captureState(
  'email-invalid',
  [EMAIL_BUTTON, fillField('E-mail', 'user@example'), 'Send code'],
  /^Enter an e-mail address/,
);

captureState('code', [requestCode, fillField('Six-digit code', '482')], '8');
captureState('code-incorrect', [requestCode, enterIncorrectCode], /not right/);
captureState('code-resent', [requestCode, 'Send a new code'], /sent a new/);
captureState(
  'code-checking',
  [requestCode, stallRequests('/auth/**'), enterIncorrectCode],
  'Checking your code',
);
captureState(
  'code-offline',
  [requestCode, failRequests('/auth/**'), enterIncorrectCode],
  /could not connect/,
);
