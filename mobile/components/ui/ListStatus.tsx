import type { ComponentProps, ReactNode } from 'react';
import { LoadFailure } from './LoadFailure';
import { Skeleton } from './Skeleton';

interface Props {
  query: ComponentProps<typeof LoadFailure>['query'] & { data: unknown[] | undefined };
  skeleton: ComponentProps<typeof Skeleton>;
  /** Shown when the list has loaded and is empty. */
  children: ReactNode;
}

/** Goes at the end of a list from the server, for whenever it has no more rows to show. */
export function ListStatus({ query, skeleton, children }: Props): ReactNode {
  if (query.error) return <LoadFailure query={query} />;
  if (!query.data) return <Skeleton {...skeleton} />;
  return query.data.length === 0 ? children : null;
}
