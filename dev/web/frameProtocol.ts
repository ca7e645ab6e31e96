import type {LoadFailureReason} from '@/platform/webBrowser';

/** Served on the preview's origin and on each proxy origin: the frame shim, then the page script. */
export const FRAME_SCRIPT_PATH = '/__tunefelt/frame.js';

/** What the frame shim posts to `IframeBrowserView`. */
export type FrameEvent =
  | {type: 'location'; url: string; isReplacement: boolean}
  | {type: 'link'; url: string}
  | {type: 'message'; text: string}
  | {type: 'failure'; reason: LoadFailureReason};

/** Inserts the frame script before every script of `html`, and after its doctype. */
export function injectFrameScript(html: string): string {
  const doctype = /<!doctype[^>]*>/i.exec(html);
  const index = doctype ? doctype.index + doctype[0].length : 0;
  const scriptElement = `<script src="${FRAME_SCRIPT_PATH}"></script>`;
  return html.slice(0, index) + scriptElement + html.slice(index);
}
