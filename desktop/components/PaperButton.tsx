import {useEffect, useRef, useState, type ReactNode} from 'react';

import type {Paper} from '@documents/pages';
import type {MessageKey} from '@i18n/messages';
import {messageFor} from '@i18n/refusal';
import {useLogo} from '../books';
import {useWords} from '../language';
import {Dialog} from './Dialog';
import {Icon} from './Icon';

function PaperDialog({
  paper,
  onClose,
}: {
  paper: Paper;
  onClose(): void;
}): ReactNode {
  const t = useWords();
  const frame = useRef<HTMLIFrameElement>(null);

  // "Save as PDF" names its file after the tab.
  useEffect(() => {
    const {title} = document;
    document.title = paper.name.replace(/\.pdf$/, '');
    return () => {
      document.title = title;
    };
  }, [paper]);

  // The frame's own parser is used, since this page's policy would strip the inline styles.
  function fill(): void {
    const inside = frame.current?.contentWindow as typeof window;
    const parsed = new inside.DOMParser().parseFromString(
      paper.html,
      'text/html',
    );
    inside.document.documentElement.replaceWith(parsed.documentElement);
    // A phone sets the paper's size itself. A browser may start on Letter, which is shorter.
    inside.document.querySelector('style')?.append('@page { size: A4 }');
  }

  const print = (
    <button
      className="primary"
      onClick={() => frame.current?.contentWindow?.print()}>
      <Icon name="print" />
      {t('desktop.printOrSave')}
    </button>
  );
  return (
    <Dialog title={t('desktop.preview')} action={print} onClose={onClose}>
      <iframe
        ref={frame}
        title={t('desktop.preview')}
        src="page/paper.html"
        onLoad={fill}
      />
    </Dialog>
  );
}

interface Props {
  label: string;
  /** It is not the view's main action. */
  quiet?: boolean;
  make(logo: string | null): Paper;
}

/** Shows a document's A4 pages, to print or to save as a PDF. */
export function PaperButton({label, quiet, make}: Props): ReactNode {
  const t = useWords();
  const logo = useLogo();
  const [paper, setPaper] = useState<Paper | null>(null);
  const [problem, setProblem] = useState<MessageKey | null>(null);

  function open(): void {
    try {
      setPaper(make(logo));
    } catch (error) {
      setProblem(messageFor(error, 'problems.booksAreSafe'));
    }
  }

  return (
    <>
      <button className={quiet ? undefined : 'primary'} onClick={open}>
        <Icon name="print" />
        {label}
      </button>
      {paper && <PaperDialog paper={paper} onClose={() => setPaper(null)} />}
      {problem && (
        <Dialog title={t(problem)} onClose={() => setProblem(null)} />
      )}
    </>
  );
}
