import { useEffect, useState } from 'react';

import { getRequestFailure, type RequestFailure } from '@/services/api/api-client';
import type { PlaceResult } from '@/services/api/generated/types.gen';
import { searchPlaces } from '@/services/api/places.api';
import { parseSearchQuery } from '@/services/places/search-query';
import { useIsOnline } from '@/stores/device-store';

import { useFormatter } from './use-formatter';

const DEBOUNCE_MS = 400;

type SearchReply = { status: 'found'; results: PlaceResult[] } | { status: RequestFailure };

export type SearchState = SearchReply | { status: 'tooShort' | 'tooLong' | 'loading' };

/** Searches for `text` once typing pauses. A newer text cancels the request of an older one. */
export function usePlaceSearch(text: string): { state: SearchState; retry: () => void } {
  const { language } = useFormatter();
  const isOnline = useIsOnline();
  const [attemptCount, setAttemptCount] = useState(0);
  const [latest, setLatest] = useState<{ requestKey: string; reply: SearchReply }>();
  const query = parseSearchQuery(text);
  const name = query.kind === 'valid' ? query.name : null;
  const requestKey = JSON.stringify([name, language, isOnline, attemptCount]);

  useEffect(() => {
    if (name === null) return undefined;
    const controller = new AbortController();
    const setReply = (reply: SearchReply): void => {
      if (!controller.signal.aborted) setLatest({ requestKey, reply });
    };
    const timer = setTimeout(() => {
      searchPlaces(name, language, controller.signal).then(
        (results) => setReply({ status: 'found', results }),
        (error: unknown) => setReply({ status: getRequestFailure(error) }),
      );
    }, DEBOUNCE_MS);
    return () => {
      clearTimeout(timer);
      controller.abort();
    };
  }, [name, language, requestKey]);

  const retry = (): void => setAttemptCount(attemptCount + 1);
  if (query.kind !== 'valid') return { state: { status: query.kind }, retry };
  return { state: latest?.requestKey === requestKey ? latest.reply : { status: 'loading' }, retry };
}
