/* global document, fetch, FormData, setInterval */

const REFRESH_INTERVAL_MS = 1000;
const markupByElement = new Map();

async function refreshElement(element) {
  const response = await fetch(element.dataset.source);
  const markup = await response.text();
  const hasTypedText = [...element.querySelectorAll('input')].some((input) => input.value !== '');
  if (!response.ok || hasTypedText || markup === markupByElement.get(element)) return;
  markupByElement.set(element, markup);
  // The server has escaped every value in the fragment.
  element.innerHTML = markup;
}

function refreshElements() {
  return Promise.allSettled([...document.querySelectorAll('[data-source]')].map(refreshElement));
}

async function postForm(form, url) {
  const body = JSON.stringify(Object.fromEntries(new FormData(form)));
  try {
    const response = await fetch(url, { method: 'POST', headers: { 'content-type': 'application/json' }, body });
    return { ok: response.ok, message: (await response.json()).message };
  } catch {
    return { ok: false, message: 'No answer. Is npm run dev still running?' };
  }
}

document.addEventListener('submit', async (event) => {
  event.preventDefault();
  const { target: form, submitter } = event;
  submitter.disabled = true;
  const { ok, message } = await postForm(form, submitter.getAttribute('formaction') ?? form.action);
  submitter.disabled = false;
  if (ok) form.reset();
  Object.assign(form.querySelector('output'), { value: message, className: ok ? '' : 'error' });
  await refreshElements();
});

setInterval(refreshElements, REFRESH_INTERVAL_MS);
await refreshElements();
