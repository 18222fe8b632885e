import type { InvoiceQuery } from '@bank/contract';
import { html, type Html } from './html';

export interface SupplierView {
  businesses: { id: string; name: string }[];
  businessId: string;
  queries: InvoiceQuery[];
}

function renderQuery(query: InvoiceQuery, basePath: string): Html {
  const messages = [{ author: query.author, text: query.message }, ...query.replies];
  return html`<li>
    <h3>
      ${query.invoiceNumber} <span class="chip ${query.status}">${query.status === 'open' ? 'Open' : 'Answered'}</span>
    </h3>
    ${messages.map(({ author, text }) => html`<p><span class="muted">${author}:</span> ${text}</p>`)}
    <form action="${basePath}/queries/${query.id}/answer">
      <label class="wide">Answer <input name="text" required maxlength="1000" /></label>
      <div class="wide actions">
        <button>Send answer</button>
        <button formaction="${basePath}/queries/${query.id}/close" formnovalidate>Close query</button>
        <output></output>
      </div>
    </form>
  </li>`;
}

function getBasePath(businessId: string): string {
  return `/dev/businesses/${businessId}`;
}

export function renderQueries(businessId: string, queries: InvoiceQuery[]): Html {
  const activeQueries = queries.filter(({ status }) => status !== 'closed');
  if (activeQueries.length === 0) return html`<li class="muted">No queries. Raise one from an invoice in the app.</li>`;
  return html`${activeQueries.map((query) => renderQuery(query, getBasePath(businessId)))}`;
}

function renderDocumentForm(action: string, title: string, extraField: Html): Html {
  return html`<li>
    <h3>${title}</h3>
    <form action="${action}">
      <label>Description <input name="description" required maxlength="200" /></label>
      ${extraField}
      <label>Amount with VAT <input name="gross" required inputmode="decimal" /></label>
      <label
        >Currency
        <select name="currency">
          <option>EUR</option>
          <option>USD</option>
          <option>GBP</option>
        </select></label
      >
      <div class="wide actions"><button>${title}</button><output></output></div>
    </form>
  </li>`;
}

export function renderSupplier({ businesses, businessId, queries }: SupplierView): Html {
  const basePath = getBasePath(businessId);
  const discountField = html`<label>Discount for 10 days (%) <input name="discountPercent" value="2" /></label>`;
  const invoiceField = html`<label>Against invoice (optional) <input name="referencedNumber" /></label>`;
  return html`<section class="wide">
      <h2>Act as the supplier</h2>
      <nav aria-label="Customer">
        ${businesses.map(({ id, name }) => html`<a class="button" href="?businessId=${id}" aria-current="${String(id === businessId)}">${name}</a>`)}
      </nav>
    </section>
    <ul class="panel" aria-label="Queries" data-source="${basePath}/queries">
      ${renderQueries(businessId, queries)}
    </ul>
    <ul class="panel">
      ${renderDocumentForm(`${basePath}/documents/invoice`, 'Issue invoice', discountField)}
      ${renderDocumentForm(`${basePath}/documents/credit_note`, 'Issue credit note', invoiceField)}
    </ul>`;
}
