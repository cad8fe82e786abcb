import { useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useMailSearch } from '../../../hooks/useMailSearch';
import { createSearchQuery, type SearchFilters } from '../../../utils/mailSearch';
import { MailListFrame } from '../../mail/MailListFrame';
import type { StackScreenProps } from '../../navigation/routes';
import { SearchChips } from './SearchChips';
import { SearchNotices } from './SearchNotices';
import { SearchResults } from './SearchResults';

export function SearchScreen({ navigation }: StackScreenProps<'Search'>) {
  const { t } = useTranslation('mail');
  const [text, setText] = useState('');
  const [filters, setFilters] = useState<SearchFilters>({});
  // The field paints each keystroke before the results render.
  const deferredText = useDeferredValue(text);
  const search = useMailSearch(
    useMemo(() => createSearchQuery(deferredText, filters), [deferredText, filters]),
  );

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
