import { useUserSetting } from "../../hooks";

const MAX_RECENT_SEARCH_COUNT = 10;

interface RecentSearches {
  /** Newest first. */
  recentSearches: string[];
  addRecentSearch: (text: string) => void;
  clearRecentSearches: () => void;
}

export function useRecentSearches(): RecentSearches {
  const [recentSearches, setRecentSearches] = useUserSetting("recentSearches");

  function addRecentSearch(text: string): void {
    if (text === "") return;
    const others = recentSearches.filter(
      other => other.toLowerCase() !== text.toLowerCase()
    );
    setRecentSearches([text, ...others].slice(0, MAX_RECENT_SEARCH_COUNT));
  }

  return {
    recentSearches,
    addRecentSearch,
    clearRecentSearches: () => setRecentSearches([])
  };
}
