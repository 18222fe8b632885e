import type { SmsMessage } from '../fakeSmsSender';
import { DEMO_USERS } from '../seed/demoBusinesses';
import { html, type Html } from './html';

const MAX_MESSAGES = 20;

function renderWord(word: string, appLinkPrefix: string): Html {
  if (word.startsWith(appLinkPrefix)) return html`<a href="${word}" target="_blank">${word}</a>`;
  return /^\d{6}$/.test(word) ? html`<strong class="code">${word}</strong>` : html`${word}`;
}

function renderMessage({ phone, text, sentAt }: SmsMessage, appLinkPrefix: string): Html {
  const recipient = Object.values(DEMO_USERS).find((user) => user.phone === phone)?.displayName ?? phone;
  return html`<li>
    <p class="muted">To ${recipient} at ${sentAt.toLocaleTimeString('en-GB')}</p>
    <p>${text.split(/(\s+)/).map((word) => renderWord(word, appLinkPrefix))}</p>
  </li>`;
}

export function renderInbox(messages: readonly SmsMessage[], appLinkPrefix: string): Html {
  if (messages.length === 0)
    return html`<li class="muted">No messages yet. The code for a first sign-in arrives here.</li>`;
  const newestMessages = messages.slice(-MAX_MESSAGES).reverse();
  return html`${newestMessages.map((message) => renderMessage(message, appLinkPrefix))}`;
}
