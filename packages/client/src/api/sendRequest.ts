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

/** On Android, `arrayBuffer()` of Expo's fetch resolves with a truncated body after a dropped connection. */
async function readCompleteContent({ body }: Response): Promise<Uint8Array<ArrayBuffer>> {
  const reader = body?.getReader();
  const chunks: Uint8Array[] = [];
  for (let result = await reader?.read(); result?.value; result = await reader?.read()) chunks.push(result.value);

  const content = new Uint8Array(chunks.reduce((byteCount, chunk) => byteCount + chunk.length, 0));
  let offset = 0;
  for (const chunk of chunks) {
    content.set(chunk, offset);
    offset += chunk.length;
  }
  return content;
}

async function readBody(response: Response): Promise<unknown> {
  const fileName = getFilenameFromContentDisposition(response.headers.get('content-disposition') ?? '');
  if (fileName === undefined) return JSON.parse(await response.text());
  const [mediaType = ''] = (response.headers.get('content-type') ?? '').split(';');
  return { fileName, mediaType, content: await readCompleteContent(response) } satisfies DownloadedFile;
}

function rejectOnAbort(signal: AbortSignal): Promise<never> {
  return new Promise((_resolve, reject) => signal.addEventListener('abort', () => reject(new Error('signal aborted'))));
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
    // Expo's body stream ignores the signal when the connection failed before the first read.
    const body = await Promise.race([readBody(response), rejectOnAbort(controller.signal)]);
    if (!response.ok && !isORPCErrorJson(body)) throw new Error(`status ${response.status} has no API error body`);
    return { status: response.status, headers: {}, body: () => Promise.resolve(body) };
  } catch (cause) {
    throw new ClientError('NO_RESPONSE', `${method} ${url.pathname} received no API response`, { cause });
  } finally {
    clearTimeout(timer);
    signal?.removeEventListener('abort', abortRequest);
  }
}
