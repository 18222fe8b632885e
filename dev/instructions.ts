import { describeRoles } from './console/renderPage';
import { DEMO_PIN } from './mobile/demoPin';
import { DEMO_BUSINESSES, DEMO_PASSWORD, DEMO_USERS } from './seed/demoBusinesses';
import { EXAMPLE_INVOICE_NUMBER } from './seed/invoicePlans';

export function buildInstructions(urls: Record<'phone' | 'desktop' | 'api', string>): string {
  const userLines = DEMO_BUSINESSES.flatMap(({ details, users }) =>
    users.map((user) => `  ${user.username.padEnd(7)}${details.name.padEnd(24)}${describeRoles(user)}`),
  );
  return `
Corporate Bank Account is running with a simulated bank and SMS provider.

  Phone app        ${urls.phone}
  Desktop banking  ${urls.desktop}
  Dev console      ${urls.api}  (SMS inbox, supplier, failure triggers)

Sign-ins, all with the password ${DEMO_PASSWORD}
${userLines.join('\n')}

Pay an invoice
  1. Open the phone app and sign in as ${DEMO_USERS.both.username}.
  2. Enter the SMS code. It appears below and in the dev console.
  3. Open Invoices, search for ${EXAMPLE_INVOICE_NUMBER}, tick it and choose Pay selected.
  4. Choose Pay and enter the PIN ${DEMO_PIN}.

Each browser tab is a separate phone, so open a second one for an approver.
For desktop banking, tap the QR symbol on the phone's Home and type the code that the desktop shows.
Ctrl-C stops everything. "npm run dev -- --reset" restores the demo data.
`;
}
