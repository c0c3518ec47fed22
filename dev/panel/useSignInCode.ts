import { useEffect, useState } from 'react';

import type { DevServer, SignInCode } from '../devServer';

const POLL_INTERVAL_MS = 1500;

/** The newest code that the dev mailer holds; `null` while it has none or is unreachable. */
export function useSignInCode(devServer: DevServer): SignInCode | null {
  const [signInCode, setSignInCode] = useState<SignInCode | null>(null);

  useEffect(() => {
    async function refreshCode(): Promise<void> {
      const codes = await devServer.listSignInCodes().catch(() => []);
      setSignInCode(codes.at(0) ?? null);
    }
    refreshCode();
    const intervalId = setInterval(refreshCode, POLL_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [devServer]);

  return signInCode;
}
