import type { AxiosInstance } from 'axios';

import { toApiError } from '@/services/api/apiError';

/**
 * Ends sessions on the server, which also stops their pushes. Sign-out must
 * remove the token from storage, so one that could not be sent waits in memory.
 */
export class SessionRevoker {
  private readonly pendingTokens = new Set<string>();

  constructor(private readonly http: AxiosInstance) {}

  revoke(token: string): Promise<void> {
    this.pendingTokens.add(token);
    return this.flush();
  }

  /** Never rejects. */
  async flush(): Promise<void> {
    await Promise.all(
      [...this.pendingTokens].map((token) => this.sendToken(token)),
    );
  }

  private async sendToken(token: string): Promise<void> {
    this.pendingTokens.delete(token);
    try {
      await this.http.post('/auth/logout', undefined, {
        headers: { Authorization: `Bearer ${token}` },
      });
    } catch (error) {
      if (toApiError(error).kind !== 'refused') {
        this.pendingTokens.add(token);
      }
    }
  }
}
