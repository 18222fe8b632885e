import { fork, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { MAX_DOCUMENT_BYTES } from '@bank/contract';
import { FormatError } from '../../../errors/formatError';

// On a damaged file, pdf-lib can run for minutes or exhaust the heap, so PDFs are parsed in a child process.
const TIMEOUT_MS = 10_000;
const MAX_HEAP_MB = 192;
/** pdf-lib keeps every name and reference that it has parsed. */
const DOCUMENTS_PER_PROCESS = 100;
const MAX_REASON_LENGTH = 200;

let reusableProcess: { child: ChildProcess; documentCount: number } | undefined;
let previousRequest: Promise<unknown> = Promise.resolve();

function acquireProcess(): ChildProcess {
  if (reusableProcess?.child.connected && reusableProcess.documentCount++ < DOCUMENTS_PER_PROCESS)
    return reusableProcess.child;
  stopProcess();
  const child = fork(fileURLToPath(new URL('./pdfProcess.js', import.meta.url)), {
    execArgv: [`--max-old-space-size=${MAX_HEAP_MB}`],
    env: {},
    serialization: 'advanced',
    stdio: ['ignore', 'ignore', 'ignore', 'ipc'],
  });
  child.channel?.unref();
  reusableProcess = { child, documentCount: 1 };
  return child;
}

function stopProcess(): void {
  reusableProcess?.child.kill('SIGKILL');
  reusableProcess = undefined;
}

/** Resolves to the XML, or to the reason why there is none. */
async function requestXml(content: Uint8Array): Promise<unknown> {
  const child = acquireProcess();
  child.ref();
  const listenerController = new AbortController();
  const { signal } = listenerController;
  const timer = setTimeout(stopProcess, TIMEOUT_MS);
  // A send fails only when the child has exited, which the "exit" event reports.
  child.send({ content, maxByteCount: MAX_DOCUMENT_BYTES }, () => undefined);
  try {
    return await Promise.race([
      once(child, 'message', { signal }).then(([response]: unknown[]) => response),
      once(child, 'exit', { signal }).then(() => {
        if (child.exitCode === 1) throw new Error('pdfProcess.js failed with exit code 1');
        return `parsing it takes more than ${TIMEOUT_MS} ms or ${MAX_HEAP_MB} MB`;
      }),
    ]);
  } finally {
    clearTimeout(timer);
    listenerController.abort();
    // An idle child does not keep its parent alive, and exits when the channel closes.
    child.unref();
  }
}

/** Returns the XML of a Factur-X or ZUGFeRD PDF. Other attachments are not decoded. */
export async function extractInvoiceXml(content: Uint8Array): Promise<Uint8Array> {
  const request = previousRequest.then(() => requestXml(content));
  previousRequest = request.then(
    () => undefined,
    () => undefined,
  );
  const response = await request;
  if (response instanceof Uint8Array) return response;
  throw new FormatError(`PDF is not a readable e-invoice: ${String(response).slice(0, MAX_REASON_LENGTH)}`);
}

/** PDF readers accept up to 1024 bytes before the header. */
export function isPdf(content: Buffer): boolean {
  return /^[^<]*%PDF-/.test(content.toString('latin1', 0, 1024));
}
