import { useEffect, useEffectEvent, useRef } from 'react';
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
  documentElement.style.transform = `scale(${scale})`;
  frame.style.height = `${Math.min(Math.ceil(height), MAX_HEIGHT)}px`;
}

/** Fits the frame once it is parsed, since its load event waits for every remote image. */
function observeFrame(frame: HTMLIFrameElement, onClick: (event: MouseEvent) => void): () => void {
  let observer: ResizeObserver | undefined;
  let animationFrame = 0;

  function observeWhenParsed() {
    const mailRoot = frame.contentDocument?.getElementById(MAIL_ROOT_ID);
    if (!mailRoot) {
      animationFrame = requestAnimationFrame(observeWhenParsed);
      return;
    }
    observer = new ResizeObserver(() => fitFrame(frame, mailRoot.ownerDocument));
    observer.observe(mailRoot);
    mailRoot.addEventListener('click', onClick);
    // After a click in the message, its document receives the keys of the app's shortcuts.
    mailRoot.ownerDocument.addEventListener('keydown', (event) =>
      frame.dispatchEvent(new KeyboardEvent('keydown', event)),
    );
  }

  observeWhenParsed();
  return () => {
    cancelAnimationFrame(animationFrame);
    observer?.disconnect();
  };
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
  useEffect(
    () =>
      frameRef.current ? observeFrame(frameRef.current, (event) => handleClick(event)) : undefined,
    [],
  );

  return (
    <iframe
      ref={frameRef}
      title={label}
      sandbox={SANDBOX}
      srcDoc={mailDocument}
      height={INITIAL_HEIGHT}
      style={{ width: '100%', border: 0 }}
    />
  );
}
