import { z } from 'zod';
import { useStoredValue } from './use-stored-value';

const MAX_RECENT_SEARCH_COUNT = 8;
const recentSearchesSchema = z.array(z.string());

interface RecentSearches {
  /** Newest first. */
  recentSearches: string[];
  addRecentSearch: (text: string) => void;
  clearRecentSearches: () => void;
}

export function useRecentSearches(): RecentSearches {
  const [recentSearches = [], setRecentSearches] = useStoredValue(
    'recent-searches',
    recentSearchesSchema,
  );
  return {
    recentSearches,
    addRecentSearch: (text) =>
      setRecentSearches([...new Set([text, ...recentSearches])].slice(0, MAX_RECENT_SEARCH_COUNT)),
    clearRecentSearches: () => setRecentSearches(undefined),
  };
}
