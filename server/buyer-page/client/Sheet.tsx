/** @jsxImportSource preact */
import type {ComponentChildren, VNode} from 'preact';
import {useLayoutEffect, useRef} from 'preact/hooks';
import {IconButton} from './Icon';

interface SheetProps {
  title: string;
  onClose: () => void;
  /** Keeps it open, while something in it is under way. */
  isHeld?: boolean;
  /** Stays in view under the content. It is handed the way to close the sheet. */
  footer: (close: () => void) => ComponentChildren;
  children: ComponentChildren;
}

/** A bottom sheet on a phone, a dialog on a laptop. The browser keeps the focus inside, and gives it back. */
export function Sheet({
  title,
  onClose,
  isHeld,
  footer,
  children,
}: SheetProps): VNode {
  const dialog = useRef<HTMLDialogElement>(null);
  const close = (): void => (isHeld ? undefined : dialog.current?.close());
  useLayoutEffect(() => dialog.current?.showModal(), []);
  return (
    <dialog
      ref={dialog}
      aria-label={title}
      onClose={onClose}
      onCancel={event => isHeld && event.preventDefault()}
      onClick={({target}) => target === dialog.current && close()}>
      <div className="sheet-head">
        <h2>{title}</h2>
        <IconButton icon="close" label="Close" onClick={close} />
      </div>
      <div
        className="sheet-body"
        role="group"
        aria-label="Details"
        tabIndex={0}>
        {children}
      </div>
      <div className="sheet-foot">{footer(close)}</div>
    </dialog>
  );
}
