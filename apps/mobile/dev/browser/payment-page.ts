const POLL_INTERVAL_MS = 200;

/** A browser cannot follow the `rosemary://` return link, so the page ends when it is closed. */
export function openPaymentPopup(url: string): Promise<void> {
  const popup = window.open(url, '_blank', 'popup,width=420,height=760');
  if (!popup) return Promise.reject(new Error('The browser blocked the payment popup.'));
  return new Promise((resolve) => {
    const timer = setInterval(() => {
      if (!popup.closed) return;
      clearInterval(timer);
      resolve();
    }, POLL_INTERVAL_MS);
  });
}
