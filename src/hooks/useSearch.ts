import { useMemo, useState } from 'react';
import { splitSearchTerms } from '../utils/searchText';

export function useSearch() {
  const [searchText, setSearchText] = useState('');
  const searchTerms = useMemo(() => splitSearchTerms(searchText), [searchText]);
  return { searchText, setSearchText, searchTerms };
}
