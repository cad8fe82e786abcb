import { useDeferredValue, useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDebouncedValue } from '../../../hooks/useDebouncedValue';
import { useMailSearch } from '../../../hooks/useMailSearch';
import { createSearchQuery, parseSearchFilters } from '../../../utils/mailSearch';
import { MailListFrame } from '../../mail/MailListFrame';
import type { StackScreenProps } from '../../navigation/routes';
import { SearchChips } from './SearchChips';
import { SearchNotices } from './SearchNotices';
import { SearchResults } from './SearchResults';

/** Browsers limit how often a page may replace its address. */
const URL_DEBOUNCE_MS = 500;

export function SearchScreen({ navigation, route }: StackScreenProps<'Search'>) {
  const { t } = useTranslation('mail');
  const [text, setText] = useState(route.params?.q ?? '');
  const [filters, setFilters] = useState(() => parseSearchFilters(route.params));
  // The field paints each keystroke before the results render.
  const deferredText = useDeferredValue(text);
  const search = useMailSearch(
    useMemo(() => createSearchQuery(deferredText, filters), [deferredText, filters]),
  );

  const [debouncedText] = useDebouncedValue(text, URL_DEBOUNCE_MS);
  useEffect(() => {
    navigation.setParams({ q: debouncedText || undefined, ...filters });
  }, [navigation, debouncedText, filters]);

  return (
    <MailListFrame
      rows={search.rows}
      search={{
        value: text,
        placeholder: t('search.placeholder'),
        onChangeText: setText,
        onSubmit: search.submit,
        onClose: () => navigation.goBack(),
      }}
      belowHeader={
        <>
          <SearchChips
            filters={filters}
            onChange={(changes) => setFilters({ ...filters, ...changes })}
          />
          <SearchNotices search={search} />
        </>
      }
    >
      {(content) => <SearchResults search={search} content={content} />}
    </MailListFrame>
  );
}
