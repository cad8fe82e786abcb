import { useEffectEvent, useLayoutEffect, useRef } from 'react';
import { MAIL_ROOT_ID } from '../../../utils/mailDocument';
import { useMailDocument, type MailFrameProps } from './useMailDocument';

/** Without `allow-scripts`, the shared origin only lets the app measure the document. */
const SANDBOX = 'allow-same-origin allow-popups allow-popups-to-escape-sandbox';
const FRAME_STYLES = 'html { overflow: hidden !important; transform-origin: 0 0; }';
const INITIAL_HEIGHT = 56;
/** Content that is sized relative to the frame would otherwise grow it without end. */
const MAX_HEIGHT = 200_000;

/** Scales the document down to the frame's width, and sets the frame's height to the document's. */
function fitFrame(frame: HTMLIFrameElement, { documentElement, body }: Document): void {
  const scale = Math.min(frame.clientWidth / body.scrollWidth, 1) || 1;
  const height = Math.max(documentElement.offsetHeight, body.scrollHeight) * scale;
  documentElement.style.transform = scale < 1 ? `scale(${scale})` : '';
  frame.style.height = `${Math.min(Math.ceil(height), MAX_HEIGHT)}px`;
}

/** Unlike `srcdoc`, which navigates the frame, this has the mail ready for the screen's first paint. */
function writeDocument(frameDocument: Document, html: string): void {
  frameDocument.open();
  frameDocument.write(html);
  frameDocument.close();
}

/** Keeps the frame fitted while its images load and its quotation unfolds. */
function observeMail(frame: HTMLIFrameElement, mailRoot: HTMLElement): () => void {
  const fitMail = () => fitFrame(frame, mailRoot.ownerDocument);
  const observer = new ResizeObserver(fitMail);
  observer.observe(mailRoot);
  fitMail();
  return () => observer.disconnect();
}

/** Shows HTML mail without scripts. The frame grows to its content, so that the screen scrolls it. */
export function MailFrame({ label, onOpenLink, ...content }: MailFrameProps) {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const mailDocument = useMailDocument(content, FRAME_STYLES);
  // The browser opens the other links itself, in a new tab.
  const handleClick = useEffectEvent((event: MouseEvent) => {
    const link = (event.target as Element).closest('a');
    if (link?.protocol !== 'mailto:') return;
    event.preventDefault();
    onOpenLink(link.href);
  });
  useLayoutEffect(() => {
    const frame = frameRef.current;
    if (!frame?.contentDocument) return;
    writeDocument(frame.contentDocument, mailDocument);
    const mailRoot = frame.contentDocument.getElementById(MAIL_ROOT_ID);
    if (!mailRoot) return;
    mailRoot.addEventListener('click', (event) => handleClick(event));
    // After a click in the message, its document receives the keys of the app's shortcuts.
    mailRoot.ownerDocument.addEventListener('keydown', (event) =>
      frame.dispatchEvent(new KeyboardEvent('keydown', event)),
    );
    return observeMail(frame, mailRoot);
  }, [mailDocument]);

  return (
    <iframe
      ref={frameRef}
      title={label}
      sandbox={SANDBOX}
      height={INITIAL_HEIGHT}
      style={{ width: '100%', border: 0 }}
    />
  );
}
