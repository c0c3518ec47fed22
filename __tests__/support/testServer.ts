import { createHash } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';

import type { Document, Guide } from '../../src/api/types';
import { applyDocumentEdit } from '../../src/rules/documentEdit';
import { createAccount } from './fixtures';

interface TestRequest {
  /** Method and path, such as `GET /me`. */
  route: string;
  headers: Record<string, unknown>;
  body: any;
}

/** `disconnect` closes the socket without a response. */
type Reply = { status: number; body?: unknown } | 'disconnect';
type Handler = (request: TestRequest) => Reply | Promise<Reply>;

export function createErrorReply(status: number, code: string, details = {}) {
  return { status, body: { code, message: code, ...details } };
}

/** An HTTP stub of the API on loopback. A test replaces a route through `handlers`. */
export class TestServer {
  account = createAccount();
  documents: Document[] = [];
  guides: Guide[] = [];
  requests: TestRequest[] = [];
  handlers: Record<string, Handler> = {};

  private readonly httpServer = createServer(async (message, response) => {
    const content = await text(message).catch(() => '');
    const isJson = message.headers['content-type'] === 'application/json';
    const request = {
      route: `${message.method} ${message.url}`,
      headers: message.headers,
      body: isJson && content ? JSON.parse(content) : content,
    };
    this.requests.push(request);
    const reply = await (this.handlers[request.route]?.(request) ??
      this.createDefaultReply(request));
    if (reply === 'disconnect') {
      response.destroy();
      return;
    }
    const json = JSON.stringify(reply.body) ?? '';
    const etag = `"${createHash('sha1').update(json).digest('hex')}"`;
    const isUnchanged = message.headers['if-none-match'] === etag;
    response
      .writeHead(isUnchanged ? 304 : reply.status, {
        'content-type': 'application/json',
        etag,
      })
      .end(json);
  });

  get url() {
    return `http://127.0.0.1:${(this.httpServer.address() as AddressInfo).port}`;
  }

  async start() {
    await once(this.httpServer.listen(0, '127.0.0.1'), 'listening');
    return this;
  }

  stop() {
    this.httpServer.closeAllConnections();
    this.httpServer.close();
  }

  getRequests(route: string) {
    return this.requests.filter(request => request.route === route);
  }

  private createDefaultReply(request: TestRequest): Reply {
    switch (request.route) {
      case 'POST /auth/apple':
      case 'POST /auth/email/verify':
      case 'POST /auth/refresh':
        return { status: 200, body: this.createSession() };
      case 'POST /auth/email/request':
      case 'POST /auth/sign-out':
      case 'DELETE /account':
        return { status: 204 };
      case 'PATCH /me': {
        const { pushToken = this.account.hasPushToken, ...edit } = request.body;
        const hasPushToken = Boolean(pushToken);
        this.account = { ...this.account, ...edit, hasPushToken };
        return { status: 200, body: this.account };
      }
      case 'GET /me':
        return { status: 200, body: this.account };
      case 'GET /documents':
        return { status: 200, body: this.documents };
      case 'GET /guides':
        return { status: 200, body: this.guides };
      default:
        return request.route.startsWith('DELETE /uploads/')
          ? { status: 204 }
          : this.createDocumentReply(request);
    }
  }

  private createDocumentReply({ route, body }: TestRequest): Reply {
    const [method, documentId] = route.split(' /documents/');
    const index = this.documents.findIndex(({ id }) => id === documentId);
    if (index === -1) {
      return createErrorReply(404, 'not_found');
    }
    if (method === 'DELETE') {
      this.documents = this.documents.toSpliced(index, 1);
      return { status: 204 };
    }
    if (method === 'PATCH') {
      const editedAt = new Date().toISOString();
      const edited = applyDocumentEdit(this.documents[index], body, editedAt);
      this.documents = this.documents.with(index, edited);
    }
    return { status: 200, body: this.documents[index] };
  }

  private createSession() {
    return {
      token: `token-${this.requests.length}`,
      expiresAt: '2100-01-01T00:00:00Z',
      account: this.account,
    };
  }
}
