import { SECOND_MS } from '@/constants/durations';

import { REFRESH_SCOPES, type RefreshScope } from './refresh.service';

/** Longer than a screen transition. */
const DEBOUNCE_MS = SECOND_MS;

export interface RefreshQueue {
  /** Runs one refresh of the widest requested scope, once requests pause and the thread is idle. */
  request(scope: RefreshScope): void;
  /** Starts the requested refresh now, if there is one. */
  flush(): void;
  /** Delays the requested refresh, if there is one, by another pause. */
  postpone(): void;
}

export function createRefreshQueue(startRefresh: (scope: RefreshScope) => void): RefreshQueue {
  const requestedScopes = new Set<RefreshScope>();
  let timer: ReturnType<typeof setTimeout> | undefined;

  function flush(): void {
    clearTimeout(timer);
    const scope = REFRESH_SCOPES.findLast((candidate) => requestedScopes.has(candidate));
    requestedScopes.clear();
    if (scope) startRefresh(scope);
  }

  function postpone(): void {
    clearTimeout(timer);
    timer = setTimeout(() => requestIdleCallback(flush, { timeout: DEBOUNCE_MS }), DEBOUNCE_MS);
  }

  return {
    request(scope) {
      requestedScopes.add(scope);
      postpone();
    },
    flush,
    postpone,
  };
}
