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

/** A list, with the chosen record beside it on a wide screen, and in its place on a narrow one. */
export function ListAndDetail({
  detail,
  prompt,
  children,
}: ListAndDetailProps): ReactElement {
  const {isWide} = useLayout();
  return (
    <Panes
      fixed="start"
      width={LIST_WIDTH}
      start={(isWide || !detail) && children}
      end={
        detail ||
        (isWide && prompt && <EmptyState accent="neutral" {...prompt} />)
      }
    />
  );
}
