import { ApiError } from '../../../api/apiError';
import { formatCount } from '../../../utils/formatNumber';

const SECONDS_PER_MINUTE = 60;

export const INVALID_EMAIL_MESSAGE =
  'Enter an e-mail address, such as name@example.com.';

const SERVER_FAULT_MESSAGE =
  'Something went wrong on our side. Try again in a few minutes.';

function describeAttemptsLeft(attemptsLeft: number | null): string {
  if (!attemptsLeft) {
    return 'Send a new code to try again.';
  }
  return `You have ${attemptsLeft} ${attemptsLeft === 1 ? 'try' : 'tries'} left.`;
}

function describeRetryDelay(seconds: number | null): string {
  if (seconds === null) {
    return 'a few minutes';
  }
  return seconds < SECONDS_PER_MINUTE
    ? formatCount(seconds, 'second')
    : formatCount(Math.ceil(seconds / SECONDS_PER_MINUTE), 'minute');
}

/** Says why requesting or checking a sign-in code failed, and what to do next. */
export function describeSignInError(error: unknown): string {
  if (!(error instanceof ApiError)) {
    return SERVER_FAULT_MESSAGE;
  }
  switch (error.code) {
    case 'validation_failed':
      return INVALID_EMAIL_MESSAGE;
    case 'code_incorrect':
      return `That code is not right. ${describeAttemptsLeft(error.attemptsLeft)}`;
    case 'code_expired':
      return 'That code is no longer valid. Send a new code to try again.';
    case 'rate_limited':
      return `Too many requests. Try again in ${describeRetryDelay(error.retryAfterSeconds)}.`;
    case 'mail_unavailable':
      return 'We could not send the e-mail. Try again in a few minutes.';
    case 'unreachable':
      return 'We could not connect. Check your connection and try again.';
    default:
      return SERVER_FAULT_MESSAGE;
  }
}
