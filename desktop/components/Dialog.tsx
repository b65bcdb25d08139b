import {useEffect, useRef, type PropsWithChildren, type ReactNode} from 'react';

import {useWords} from '../language';

interface Props extends PropsWithChildren {
  title: string;
  action?: ReactNode;
  onClose(): void;
}

/** Open for as long as it is rendered. Escape closes it. */
export function Dialog({title, action, onClose, children}: Props): ReactNode {
  const t = useWords();
  const dialog = useRef<HTMLDialogElement>(null);
  useEffect(() => dialog.current?.showModal(), []);
  return (
    <dialog ref={dialog} aria-label={title} onClose={onClose}>
      <div className="dialog-head">
        <h2>
          <bdi>{title}</bdi>
        </h2>
        {action}
        <button onClick={() => dialog.current?.close()}>
          {t('common.close')}
        </button>
      </div>
      {children}
    </dialog>
  );
}
