// expo-print's web module prints the app's own page, whatever HTML it is given.

/** Kept until the next print, since some browsers read it after `print` has returned. */
let lastFrame: HTMLIFrameElement | null = null;

export async function sharePdf(name: string, html: string): Promise<void> {
  const frame = document.createElement('iframe');
  frame.title = name;
  frame.ariaHidden = 'true';
  frame.tabIndex = -1;
  // Not `display: none`: such a frame loads no fonts and may print blank.
  frame.style.cssText = 'position: fixed; width: 0; height: 0; border: 0';
  frame.srcdoc = html;
  await new Promise((loaded) => {
    frame.onload = loaded;
    document.body.append(frame);
  });
  const page = frame.contentWindow;
  if (!page) throw new Error('The browser would not lay out the pages.');
  await Promise.allSettled([...page.document.fonts].map((font) => font.load()));

  // Browsers differ on whose title they suggest as the file name, and add ".pdf" themselves.
  const appTitle = document.title;
  document.title = page.document.title = name.replace(/\.pdf$/, '');
  page.print();
  document.title = appTitle;
  lastFrame?.remove();
  lastFrame = frame;
}
