import { isORPCErrorJson } from '@orpc/client';
import {
  getFilenameFromContentDisposition,
  type StandardLazyResponse,
  type StandardRequest,
} from '@orpc/standard-server';
import { ClientError } from './errors';

export interface DownloadedFile {
  fileName: string;
  mediaType: string;
  content: Uint8Array<ArrayBuffer>;
}

async function readBody(response: Response): Promise<unknown> {
  const fileName = getFilenameFromContentDisposition(response.headers.get('content-disposition') ?? '');
  if (fileName === undefined) return JSON.parse(await response.text());
  const [mediaType = ''] = (response.headers.get('content-type') ?? '').split(';');
  return { fileName, mediaType, content: new Uint8Array(await response.arrayBuffer()) } satisfies DownloadedFile;
}

/**
 * Replaces the fetch transport of oRPC, which wraps downloads in a `File` that React Native cannot read.
 * `timeoutMs` includes the body. Anything but a complete response of the API, such as the error page of a proxy,
 * rejects with NO_RESPONSE.
 */
export async function sendRequest(request: StandardRequest, timeoutMs: number): Promise<StandardLazyResponse> {
  const { method, url, signal } = request;
  const controller = new AbortController();
  function abortRequest(): void {
    controller.abort();
  }
  const timer = setTimeout(abortRequest, timeoutMs);
  if (signal?.aborted) abortRequest();
  signal?.addEventListener('abort', abortRequest);

  try {
    const hasBody = request.body !== undefined;
    const response = await fetch(url.toString(), {
      method,
      headers: {
        ...(request.headers as Record<string, string>),
        ...(hasBody && { 'content-type': 'application/json' }),
      },
      body: hasBody ? JSON.stringify(request.body) : undefined,
      redirect: 'error',
      signal: controller.signal,
    });
    const body = await readBody(response);
    if (!response.ok && !isORPCErrorJson(body)) throw new Error(`status ${response.status} has no API error body`);
    return { status: response.status, headers: {}, body: () => Promise.resolve(body) };
  } catch (cause) {
    throw new ClientError('NO_RESPONSE', `${method} ${url.pathname} received no API response`, { cause });
  } finally {
    clearTimeout(timer);
    signal?.removeEventListener('abort', abortRequest);
  }
}
