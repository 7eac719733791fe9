import { TIME_ZONE } from '@prepaid-tag/contract/fields';
import { formatAud } from '@prepaid-tag/contract/money';
import type { Sale, SalesPage } from '@prepaid-tag/contract/terminal';
import type { TerminalApi } from './api';
import { create, element } from './page';

const CLOCK = new Intl.DateTimeFormat('en-AU', { timeZone: TIME_ZONE, timeStyle: 'short' });

let latestLoad = 0;

export function clearSales(): void {
  latestLoad += 1;
  for (const id of ['sales', 'net', 'sales-note']) element(id).replaceChildren();
  element('more').hidden = true;
}

/** Shows today's newest sales, or with a cursor adds the next page. */
export async function loadSales(
  api: TerminalApi,
  onRefund: (sale: Sale) => void,
  cursor?: string,
): Promise<void> {
  const load = (latestLoad += 1);
  const answer = await api.ask<SalesPage>(cursor ? `/sales?cursor=${cursor}` : '/sales');
  if (load !== latestLoad) return;
  if (!answer?.body) {
    element('sales-note').textContent =
      answer?.problem.detail ?? 'The list could not be loaded. Press Refresh.';
    return;
  }
  const { items, nextCursor, netCents } = answer.body;
  if (!cursor) element('sales').replaceChildren();
  element('sales').append(...items.map((sale) => saleRow(sale, onRefund)));
  element('net').textContent = formatAud(netCents);
  element('sales-note').textContent = element('sales').hasChildNodes() ? '' : 'No sales yet today.';
  element('more').hidden = nextCursor === null;
  element('more').onclick = () => void loadSales(api, onRefund, nextCursor ?? undefined);
}

function saleRow(sale: Sale, onRefund: (sale: Sale) => void): HTMLElement {
  const { type, amountCents, refundedCents, createdAt } = sale;
  const time = CLOCK.format(new Date(createdAt));
  const amount = formatAud(amountCents);
  if (type === 'refund')
    return create('li', create('div', `−${amount}`, create('small', `${time} · Refund`)));

  const note = refundedCents > 0 ? `${time} · ${formatAud(refundedCents)} refunded` : time;
  const row = create('li', create('div', amount, create('small', note)));
  if (refundedCents < amountCents) {
    const button = Object.assign(create('button', 'Refund'), {
      className: 'quiet',
      onclick: () => onRefund(sale),
    });
    button.setAttribute('aria-label', `Refund the sale of ${amount} at ${time}`);
    row.append(button);
  }
  return row;
}
