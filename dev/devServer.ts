import axios from 'axios';

export interface SignInCode {
  email: string;
  code: string;
}

/** The routes that only the server's dev entry point serves. */
export interface DevServer {
  /** Newest first. */
  listSignInCodes(): Promise<SignInCode[]>;
  createAppleIdentityToken(nonce: string): Promise<string>;
}

export function createDevServer(apiUrl: string): DevServer {
  const client = axios.create({ baseURL: `${apiUrl}/dev` });
  return {
    async listSignInCodes() {
      const response = await client.get<SignInCode[]>('/sign-in-codes');
      return response.data;
    },
    async createAppleIdentityToken(nonce) {
      const response = await client.post<{ identityToken: string }>(
        '/apple-token',
        { nonce },
      );
      return response.data.identityToken;
    },
  };
}
