const PREFIX = 'till-request:';

/** A request whose result the cashier has not seen. It holds no PIN, tag or key. */
export type OpenRequest = { vendorId: string; requestId: string; amountCents: number } & (
  { kind: 'purchase' | 'reversal' } | { kind: 'refund'; transactionId: string }
);

// An entry for each request, so that two tabs never write over each other's.
export function remember(request: OpenRequest): void {
  localStorage.setItem(PREFIX + request.requestId, JSON.stringify(request));
}

export function forget({ requestId }: OpenRequest): void {
  localStorage.removeItem(PREFIX + requestId);
}

/** Only this vendor's: another vendor's key would be told "reversed" about a request that it cannot see. */
export function openRequestsOf(vendorId: string): OpenRequest[] {
  return Object.entries<string>(localStorage)
    .filter(([name]) => name.startsWith(PREFIX))
    .map(([, text]) => JSON.parse(text) as OpenRequest)
    .filter((request) => request.vendorId === vendorId);
}
