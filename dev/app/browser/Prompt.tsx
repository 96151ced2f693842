import { useEffect, useId, useRef, type ReactNode } from 'react';
import { createPortal } from 'react-dom';
import { createRoot } from 'react-dom/client';
import './prompt.css';
import { language, words } from './words';

interface PromptProps {
  title: string;
  onCancel: () => void;
  children: ReactNode;
}

/** A sheet in the place of one of the system's. Escape and a tap outside cancel it. */
export function Prompt({ title, onCancel, children }: PromptProps) {
  const dialog = useRef<HTMLDialogElement>(null);
  const titleId = useId();
  useEffect(() => dialog.current?.showModal(), []);

  return createPortal(
    <dialog
      ref={dialog}
      className="stand-in"
      data-testid="stand-in"
      lang={language()}
      aria-labelledby={titleId}
      onClose={onCancel}
      onClick={(event) => {
        // React would carry the click through the portal, to whatever in the app drew the prompt.
        event.stopPropagation();
        if (event.target === event.currentTarget) onCancel();
      }}
    >
      <div className="sheet">
        <p className="origin">{words().origin}</p>
        <h2 id={titleId}>{title}</h2>
        {children}
      </div>
    </dialog>,
    document.body,
  );
}

interface ChoiceProps {
  /** Tests find the button as `stand-in-<id>`, in any language. */
  id: string;
  main?: boolean;
  onChoose: () => void;
  children: ReactNode;
}

export function Choice({ id, main, onChoose, children }: ChoiceProps) {
  return (
    <button type="button" data-testid={`stand-in-${id}`} className={main ? 'main' : undefined} onClick={onChoose}>
      {children}
    </button>
  );
}

/** Draws a prompt over the app, outside its tree, until it is answered. */
export function ask<Answer>(draw: (answer: (value: Answer) => void) => ReactNode): Promise<Answer> {
  const root = createRoot(document.createElement('div'));
  const focused = document.activeElement;
  return new Promise<Answer>((resolve) => root.render(draw(resolve))).finally(() => {
    root.unmount();
    if (focused instanceof HTMLElement) focused.focus();
  });
}
