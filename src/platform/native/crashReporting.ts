import * as Sentry from '@sentry/react-native';

/** Drops the message, which can quote a letter, an e-mail address or a server response. */
function scrubException({
  type,
  mechanism,
  stacktrace,
}: Sentry.Exception): Sentry.Exception {
  return {
    type,
    mechanism: mechanism && {
      type: mechanism.type,
      handled: mechanism.handled,
    },
    stacktrace: {
      // The stack parser can mistake a line of the message for a frame, so only
      // positions are sent. The source map restores the function names.
      frames: stacktrace?.frames
        ?.filter(
          frame => frame.lineno !== undefined && frame.colno !== undefined,
        )
        .map(({ filename, lineno, colno, in_app }) => ({
          filename,
          lineno,
          colno,
          in_app,
        })),
    },
  };
}

/** Copies an allowlist of fields, so that nothing a later SDK adds is sent by default. */
function scrubEvent(event: Sentry.ErrorEvent): Sentry.ErrorEvent {
  const { device, os } = event.contexts ?? {};
  return {
    type: event.type,
    event_id: event.event_id,
    timestamp: event.timestamp,
    level: event.level,
    platform: event.platform,
    release: event.release,
    dist: event.dist,
    environment: event.environment,
    sdk: event.sdk,
    debug_meta: event.debug_meta,
    contexts: {
      device: { model: device?.model },
      os: { name: os?.name, version: os?.version },
    },
    exception: { values: event.exception?.values?.map(scrubException) },
  };
}

/**
 * Does nothing without a `dsn`. The SDK tags each event with the native build:
 * release `<bundle id>@<version>+<build number>`, and dist `<build number>`.
 */
export function startCrashReporting(dsn: string | undefined): void {
  if (!dsn) {
    return;
  }
  Sentry.init({
    dsn,
    beforeSend: scrubEvent,
    // Native crashes bypass `beforeSend`; these options reach the native SDKs too.
    maxBreadcrumbs: 0,
    attachScreenshot: false,
    attachViewHierarchy: false,
    sendDefaultPii: false,
  });
}
