const MAX_RESPONSE_BYTES = 1024 * 1024;
const LOOPBACK_HOSTNAME = /^(localhost|127(\.\d+){3}|\[::1\])$/;

interface HttpRequest {
  method: 'GET' | 'POST';
  url: string;
  headers: Record<string, string>;
  body?: string | URLSearchParams;
  /** Covers the connection, the request and the whole response body. */
  timeoutMs: number;
  maxResponseBytes?: number;
}

export interface HttpResponse {
  ok: boolean;
  status: number;
  body: Buffer;
}

/** Accepts HTTPS, and plain HTTP to this computer. Credentials in a URL would reach error messages. */
export function isSecureUrl(text: string): boolean {
  if (!URL.canParse(text)) return false;
  const { protocol, hostname, username, password } = new URL(text);
  if (username || password) return false;
  return protocol === 'https:' || (protocol === 'http:' && LOOPBACK_HOSTNAME.test(hostname));
}

/** Sends one request without retries. A redirect is returned, never followed. */
export async function sendRequest(request: HttpRequest): Promise<HttpResponse> {
  const { url, timeoutMs, maxResponseBytes = MAX_RESPONSE_BYTES, ...options } = request;
  if (!isSecureUrl(url)) throw new Error('url must be https:// (http:// only for loopback) and have no credentials');
  const response = await fetch(url, { ...options, redirect: 'manual', signal: AbortSignal.timeout(timeoutMs) });
  const chunks: Uint8Array[] = [];
  let byteCount = 0;
  for await (const chunk of (response.body ?? []) as AsyncIterable<Uint8Array>) {
    byteCount += chunk.length;
    if (byteCount > maxResponseBytes) throw new Error(`response body exceeds ${maxResponseBytes} bytes`);
    chunks.push(chunk);
  }
  return { ok: response.ok, status: response.status, body: Buffer.concat(chunks) };
}
