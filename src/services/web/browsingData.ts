import type {WebBrowser} from '@/platform/webBrowser';
import {showErrorMessage, showSuccessMessage} from '@/services/userMessages';
import {createEmitter} from '@/utils/createEmitter';

const clearRequests = createEmitter();

/** The Web tab closes its page on this event; an open page would store its data again. */
export const subscribeToBrowsingDataClear = clearRequests.subscribe;

export async function clearBrowsingData(webBrowser: WebBrowser): Promise<void> {
  clearRequests.emit();
  try {
    await webBrowser.clearBrowsingData();
    showSuccessMessage('Browsing data cleared.');
  } catch {
    showErrorMessage("Browsing data couldn't be cleared.", 'Try again.');
  }
}
