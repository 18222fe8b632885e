import { createMoney, formatMoney, toDecimalString } from '@bank/domain';
import type { ServerConfig } from '@bank/server/config';
import { VERIFICATION_TRIGGERS } from '../fakePayeeVerifier';
import { PROCESSOR_TRIGGERS } from '../fakePaymentProcessor';
import { DEMO_BUSINESSES, DEMO_PASSWORD, type DemoUser } from '../seed/demoBusinesses';
import { html, type Html } from './html';

export function describeRoles({ roles, approvalLimitEuros }: DemoUser): string {
  if (!roles.includes('payer')) return 'Approver';
  if (!roles.includes('approver')) return 'Payer, always needs approval';
  return `Payer and approver, limit ${formatMoney(createMoney(approvalLimitEuros * 100, 'EUR'), 'en-GB')}`;
}

function renderSignIns(): Html[] {
  return DEMO_BUSINESSES.flatMap(({ details, users }) =>
    users.map(
      (user) =>
        html`<li class="row">
          <div>
            <p>${user.displayName}, ${details.name}</p>
            <p class="muted">${describeRoles(user)}</p>
          </div>
          <code>${user.username}</code>
        </li>`,
    ),
  );
}

function renderProcessorTrigger({ minorUnits, word }: { minorUnits: number; word: string }): Html {
  return html`Amount <code>${toDecimalString(createMoney(minorUnits, 'EUR'))}</code> or reference <code>${word}</code>`;
}

function renderTriggers(): Html[] {
  const triggers: [string, Html][] = [
    ['The bank refuses', renderProcessorTrigger(PROCESSOR_TRIGGERS.refusal)],
    ['The bank times out', renderProcessorTrigger(PROCESSOR_TRIGGERS.timeout)],
    ['Payee is a close match', html`Name contains <code>${VERIFICATION_TRIGGERS.closeMatch}</code>`],
    ['Payee does not match', html`Name contains <code>${VERIFICATION_TRIGGERS.noMatch}</code>`],
    ['Payee cannot be checked', html`Name contains <code>${VERIFICATION_TRIGGERS.notPossible}</code>`],
  ];
  return triggers.map(
    ([result, trigger]) =>
      html`<li class="row">
        <p>${result}</p>
        <p class="muted">${trigger}</p>
      </li>`,
  );
}

export function renderPage(config: ServerConfig, inbox: Html, supplier: Html): Html {
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>Dev console</title>
        <link rel="stylesheet" href="/dev/colors.css" />
        <link rel="stylesheet" href="/dev/console.css" />
        <script type="module" src="/dev/console.js"></script>
      </head>
      <body>
        <header class="row">
          <h1>Dev console</h1>
          <nav aria-label="Apps">
            <a class="button primary" href="${config.appLinkPrefix}" target="_blank">Open phone app</a>
            <a class="button" href="${config.publicUrl}" target="_blank">Open desktop banking</a>
            <a class="button" href="/openapi.json">OpenAPI</a>
          </nav>
        </header>
        <main>
          <section>
            <h2>Sign-ins</h2>
            <ul class="panel">
              ${renderSignIns()}
              <li class="row">
                <p>Password for all</p>
                <code>${DEMO_PASSWORD}</code>
              </li>
            </ul>
            <h2>Try a failure</h2>
            <ul class="panel">
              ${renderTriggers()}
            </ul>
          </section>
          <section>
            <h2>SMS inbox</h2>
            <ul class="panel inbox" aria-label="SMS inbox" aria-live="polite" tabindex="0" data-source="/dev/inbox">
              ${inbox}
            </ul>
          </section>
          ${supplier}
        </main>
      </body>
    </html>`;
}
