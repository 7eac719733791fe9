import { centsBetween, formatAud, formatCents, typedAmount } from '@prepaid-tag/contract/money';
import { tagUid } from '@prepaid-tag/contract/tag-identity';
import { pin } from '@prepaid-tag/contract/tags';
import { purchaseCents, type Sale } from '@prepaid-tag/contract/terminal';
import type { ListedVendor } from '@prepaid-tag/contract/vendors';
import { TerminalApi } from './api';
import { element, input, onSubmit, readField, showProblem, showResult } from './page';
import { KeyRefused, Payments } from './payments';
import { clearSales, loadSales } from './sales';

const KEY_ITEM = 'till-key';
const CONNECT_TRIES = 2;

const controls = element<HTMLFieldSetElement>('controls');
const purchaseForm = element<HTMLFormElement>('purchase-form');
const refundDialog = element<HTMLDialogElement>('refund-dialog');

let till: { api: TerminalApi; payments: Payments } | undefined;
let saleToRefund: Sale | undefined;

/** One thing at a time, so that a second press cannot start a second payment. */
async function exclusively(work: () => Promise<void> | undefined): Promise<void> {
  if (controls.disabled) return;
  controls.disabled = true;
  try {
    await work();
  } catch (error) {
    if (error instanceof KeyRefused) disconnect();
    const detail =
      error instanceof KeyRefused
        ? "This key no longer works. Connect with another of this vendor's keys, and the open request will be settled."
        : `Reload the page. ${String(error)}`;
    showResult({ tone: 'bad', title: 'Stopped', detail });
  }
  controls.disabled = false;
  input(till ? 'amount' : 'key').focus({ preventScroll: true });
  refreshSales();
}

async function connect(key: string, tries = CONNECT_TRIES): Promise<void> {
  if (!/^[!-~]+$/.test(key)) return showProblem('key', 'Enter the key that the operator gave you');
  const api = new TerminalApi(key);
  showResult({ tone: 'waiting', title: 'Connecting…', detail: '' });
  const answer = await api.askAgain<ListedVendor>(tries, '/vendor');
  showResult(null);
  if (!answer?.body)
    return showProblem('key', answer?.problem.detail ?? 'The server did not answer. Try again.');

  sessionStorage.setItem(KEY_ITEM, key);
  till = { api, payments: new Payments(api, answer.body.id, showResult) };
  element('vendor-name').textContent = answer.body.name;
  showConnection();
  await till.payments.finishOpenRequests();
}

function disconnect(): void {
  sessionStorage.removeItem(KEY_ITEM);
  till = undefined;
  purchaseForm.reset();
  clearSales();
  showResult(null);
  showConnection();
}

function showConnection(): void {
  input('key').value = '';
  showProblem('key');
  element('key-form').hidden = till !== undefined;
  element('till').hidden = till === undefined;
}

function refreshSales(): void {
  if (till) void loadSales(till.api, askRefundAmount);
}

function charge(): void {
  if (controls.disabled) return;
  showResult(null);
  const amountCents = readField('amount', typedAmount.pipe(purchaseCents));
  const uid = readField('uid', tagUid);
  const typedPin = readField('pin', pin);
  if (!amountCents || !uid || !typedPin)
    return purchaseForm.querySelector<HTMLElement>('[aria-invalid=true]')?.focus();
  purchaseForm.reset();
  void exclusively(() => till?.payments.charge({ amountCents, tagUid: uid, pin: typedPin }));
}

const leftOf = (sale: Sale): number => sale.amountCents - sale.refundedCents;

function askRefundAmount(sale: Sale): void {
  saleToRefund = sale;
  element('refund-title').textContent = `Refund the sale of ${formatAud(sale.amountCents)}`;
  input('refund-amount').value = formatCents(leftOf(sale), '');
  showProblem('refund-amount');
  refundDialog.showModal();
}

function refund(): void {
  const sale = saleToRefund;
  const amountCents = sale && readField('refund-amount', typedAmount.pipe(centsBetween(1, leftOf(sale))));
  if (!amountCents) return;
  saleToRefund = undefined;
  refundDialog.close();
  void exclusively(() => till?.payments.refund(sale.id, amountCents));
}

onSubmit('key-form', () => void exclusively(() => connect(input('key').value.trim())));
onSubmit('purchase-form', charge);
onSubmit('refund-form', refund);
element('disconnect').onclick = disconnect;
element('refresh').onclick = refreshSales;
element('refund-cancel').onclick = () => refundDialog.close();
// The last customer's "Approved" must not stand above the next one's purchase.
purchaseForm.addEventListener('input', () => showResult(null));

// A reader types the UID and then Enter, which must move on instead of submitting.
for (const [id, next] of Object.entries({ amount: 'uid', uid: 'pin' })) {
  input(id).addEventListener('keydown', (event) => {
    if (event.key !== 'Enter') return;
    event.preventDefault();
    input(next).focus();
  });
}

for (const button of document.querySelectorAll<HTMLElement>('[data-key]')) {
  button.onclick = () => void exclusively(() => connect(button.dataset.key ?? ''));
}
for (const button of document.querySelectorAll<HTMLElement>('[data-uid]')) {
  button.onclick = () => {
    input('uid').value = button.dataset.uid ?? '';
    input(!till ? 'key' : input('amount').value ? 'pin' : 'amount').focus();
  };
}

controls.disabled = false;
const storedKey = sessionStorage.getItem(KEY_ITEM);
if (storedKey) void exclusively(() => connect(storedKey, Infinity));
