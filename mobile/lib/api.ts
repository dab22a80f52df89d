import { errorReplySchema, type ErrorCode } from '@keva/core';
import { onlineManager } from '@tanstack/react-query';
import { z } from 'zod';

const TIMEOUT_MS = 15_000;
const NO_CONTENT = 204;

/** No answer came from Keva: no network, a time-out, or another's page such as a captive portal's. */
export class Unreachable extends Error {
  constructor() {
    super('We couldn’t reach Keva. Check your connection and try again.');
  }
}

/** Keva answered, and said no. The message is written for the learner. */
export class Refused extends Error {
  constructor(
    readonly code: string,
    message: string,
  ) {
    super(message);
  }
}

export function isRefusal(error: unknown, ...codes: ErrorCode[]): error is Refused {
  return error instanceof Refused && codes.some((code) => code === error.code);
}

/** What to tell the learner. A library's own message is not written for them. */
export function messageOf(error: Error | null): string | undefined {
  if (!error) return undefined;
  const isKevas = error instanceof Refused || error instanceof Unreachable;
  return isKevas ? error.message : 'That didn’t work. Please try again.';
}

export interface Call {
  method?: 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: string;
  query?: Record<string, string>;
  body?: object;
  idempotencyKey?: string;
}

/** The one HTTP client. A call fails with `Unreachable` or `Refused`, and nothing else. */
export class Api {
  constructor(
    private readonly baseUrl: string,
    private readonly signedIn?: { token: string; onTokenRefused: () => void },
  ) {}

  async request<Reply>(call: Call, schema: z.ZodType<Reply>): Promise<Reply> {
    const { ok, json } = await this.exchange(call).catch(failUnreachable);
    if (ok) return recognise(json, schema);

    const { error } = recognise(json, errorReplySchema);
    const refusal = new Refused(error.code, error.message);
    if (isRefusal(refusal, 'unauthorized')) this.signedIn?.onTokenRefused();
    throw refusal;
  }

  /** For a call whose reply has no content. */
  async send(call: Call): Promise<void> {
    await this.request(call, z.undefined());
  }

  private async exchange(call: Call): Promise<{ ok: boolean; json: unknown }> {
    const query = call.query ? `?${new URLSearchParams(call.query)}` : '';
    const timeout = new AbortController();
    const timer = setTimeout(() => timeout.abort(), TIMEOUT_MS);
    try {
      const response = await fetch(this.baseUrl.replace(/\/$/, '') + call.path + query, {
        method: call.method ?? 'GET',
        headers: {
          ...(call.body && { 'Content-Type': 'application/json' }),
          ...(call.idempotencyKey && { 'Idempotency-Key': call.idempotencyKey }),
          ...(this.signedIn && { Authorization: `Bearer ${this.signedIn.token}` }),
        },
        body: call.body && JSON.stringify(call.body),
        signal: timeout.signal,
      });
      const json: unknown = response.status === NO_CONTENT ? undefined : await response.json();
      return { ok: response.ok, json };
    } finally {
      clearTimeout(timer);
    }
  }
}

/** A reply in any other shape did not come from Keva. */
function recognise<Reply>(json: unknown, schema: z.ZodType<Reply>): Reply {
  const reply = schema.safeParse(json);
  if (!reply.success) failUnreachable();
  onlineManager.setOnline(true);
  return reply.data;
}

function failUnreachable(): never {
  onlineManager.setOnline(false);
  throw new Unreachable();
}
