import { contract } from '@bank/contract';

/** Every procedure of the contract, so that a new one is tested without an edit here. */
export const procedures = Object.entries(contract).flatMap(([groupName, group]) =>
  Object.entries(group).map(([procedureName, { '~orpc': definition }]) => ({
    groupName,
    name: `${groupName}.${procedureName}`,
    method: definition.route.method,
    path: definition.route.path,
    policy: definition.meta,
    inputSchema: definition.inputSchema,
  })),
);

export function isSessionProcedure({ policy }) {
  return policy.access === 'session' || policy.access === 'phone';
}

export function isUrlField({ method, path }, fieldName) {
  return method === 'GET' || path.includes(`{${fieldName}}`);
}

export function buildUrl(serverUrl, { method, path }, input) {
  const url = new URL(
    path.replace(/\{(\w+)\}/g, (_, fieldName) => encodeURIComponent(input[fieldName])),
    serverUrl,
  );
  if (method === 'GET')
    for (const [fieldName, value] of Object.entries(input))
      if (value !== undefined && !path.includes(`{${fieldName}}`)) url.searchParams.set(fieldName, value);
  return url;
}

function encodeBody(input) {
  const fields = Object.entries(input).flatMap(([fieldName, value]) => [value].flat().map((item) => [fieldName, item]));
  if (!fields.some(([, item]) => item instanceof File))
    return new Blob([JSON.stringify(input)], { type: 'application/json' });
  const form = new FormData();
  for (const [fieldName, item] of fields) form.append(fieldName, item);
  return form;
}

/** Sends `input` without client-side validation. `outcome` is the error code, or "OK". */
export async function sendRequest(server, procedure, input, headers, body = encodeBody(input)) {
  const { method } = procedure;
  const response = await fetch(buildUrl(server.url, procedure, input), {
    method,
    headers,
    body: method === 'GET' ? null : body,
  });
  const text = await response.text();
  return { status: response.status, text, outcome: response.ok ? 'OK' : JSON.parse(text).code };
}
