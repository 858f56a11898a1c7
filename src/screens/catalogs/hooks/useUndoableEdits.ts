import isEqual from 'fast-deep-equal';
import {useState} from 'react';
import type {Catalog} from '../../../../models/catalog';
import type {PagesEdit} from '../../../../rules/catalog-edits';
import {
  editPages,
  type PagesChange,
} from '../../../features/catalogs/catalogs.thunks';
import {useAttempt} from '../../../hooks/useAttempt';

const MOST_STEPS = 50;

interface UndoableEdits {
  edit: (edit: PagesEdit) => Promise<void>;
  /** Left out when there is nothing to undo. */
  undo?: () => Promise<void>;
}

/** Each edit is saved at once. Undo ends where the pages changed by other means, so it never takes back someone else's work. */
export function useUndoableEdits(
  {id, pages}: Catalog,
  pageIndex: number,
  showPage: (index: number) => void,
): UndoableEdits {
  const attempt = useAttempt();
  const [changes, setChanges] = useState<(PagesChange & {pageIndex: number})[]>(
    [],
  );
  const [last, ...earlier] = changes;
  return {
    edit: edit =>
      attempt(editPages(id, edit), change =>
        setChanges(made =>
          [{...change, pageIndex}, ...made].slice(0, MOST_STEPS),
        ),
      ),
    undo:
      last && isEqual(last.after, pages)
        ? () =>
            attempt(
              editPages(id, () => last.before),
              () => {
                setChanges(earlier);
                showPage(last.pageIndex);
              },
            )
        : undefined,
  };
}
