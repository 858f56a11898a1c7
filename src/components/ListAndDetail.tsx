import type {ReactElement, ReactNode} from 'react';
import {useLayout} from '../hooks/useLayout';
import {EmptyState, type EmptyStateProps} from './EmptyState';
import {Panes} from './Page';

export const LIST_WIDTH = 420;

interface ListAndDetailProps {
  /** The chosen record. */
  detail: ReactNode;
  /** Shown until one is chosen. With neither, the list takes the whole width. */
  prompt: EmptyStateProps | false;
  children: ReactNode;
}

/** A list, with the chosen record beside it when the screen is wide. */
export function ListAndDetail({
  detail,
  prompt,
  children,
}: ListAndDetailProps): ReactElement {
  const {isWide} = useLayout();
  const end =
    isWide &&
    (detail || (prompt && <EmptyState accent="neutral" {...prompt} />));
  return <Panes fixed="start" width={LIST_WIDTH} start={children} end={end} />;
}
