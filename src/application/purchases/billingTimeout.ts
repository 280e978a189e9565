const BILLING_TIMEOUT_MS = 10_000;

/** Awaits `request`. Calls `onTimeout` if it is unsettled after 10 s, and continues to wait. */
export async function awaitBillingRequest<Value>(
  request: Promise<Value>,
  onTimeout: () => void,
): Promise<Value> {
  const timeoutId = setTimeout(onTimeout, BILLING_TIMEOUT_MS);
  try {
    return await request;
  } finally {
    clearTimeout(timeoutId);
  }
}
