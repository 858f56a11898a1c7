const MOST_SHOWN = 3;

/** "lines.0.qty: Too small: expected number to be >=1" */
export const describeIssues = (
  issues: readonly {path: readonly PropertyKey[]; message?: string}[],
): string =>
  issues
    .slice(0, MOST_SHOWN)
    .map(({path, message}) =>
      path.length > 0 ? `${path.join('.')}: ${message}` : message,
    )
    .join('; ');
