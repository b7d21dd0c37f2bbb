import type { PrintDocument } from '../documents/print/layout';

let lastFrame: HTMLIFrameElement | undefined;

/** Opens the browser's print dialog, which saves a PDF. expo-print would print the app's own page instead. */
export async function sharePdf({ html }: PrintDocument): Promise<void> {
  // Some browsers print after `print` has returned, so a frame stays until the next one.
  lastFrame?.remove();
  const frame = (lastFrame = document.createElement('iframe'));
  frame.sandbox.add('allow-same-origin', 'allow-modals');
  frame.style.cssText = 'position: fixed; width: 0; height: 0; border: 0; visibility: hidden';
  frame.srcdoc = html;
  await new Promise((loaded) => {
    frame.onload = loaded;
    document.body.append(frame);
  });
  frame.contentWindow?.print();
}
