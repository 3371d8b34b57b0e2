import type { Documents } from '../../device';

const FRAME_ID = 'paper';

/** Prints from a hidden frame, or the browser would print the app itself. */
function print(html: string): Promise<void> {
  document.getElementById(FRAME_ID)?.remove();
  const frame = Object.assign(document.createElement('iframe'), { id: FRAME_ID, srcdoc: html });
  frame.style.cssText = 'position: fixed; width: 0; height: 0; border: 0; visibility: hidden';
  return new Promise((resolve) => {
    frame.onload = () => resolve(frame.contentWindow?.print());
    document.body.append(frame);
  });
}

/** A browser's print dialog is also where it saves a PDF. */
export const browserDocuments: Documents = { print, sharePdf: print };
