import { foldSearchText, type Contact } from '@letterdone/core';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { removeDuplicateRecipients } from '../utils/recipients';
import { useDebouncedValue } from './useDebouncedValue';
import { useServices } from './useServices';

const CACHED_CONTACT_COUNT = 500;
const MAX_SUGGESTION_COUNT = 4;
const SEARCH_DELAY_MS = 200;

/** Matches the most relevant contacts on the device, and asks the server only about the rest. */
export function useContactSuggestions(text: string, excludedAddresses: string[]): Contact[] {
  const { backend } = useServices();
  const cachedContacts = useQuery({
    queryKey: ['contacts'],
    queryFn: ({ signal }) =>
      backend.listContacts({ query: { limit: CACHED_CONTACT_COUNT }, signal }),
    meta: { persist: true },
  }).data?.contacts;

  const hasMoreContacts = cachedContacts?.length === CACHED_CONTACT_COUNT;
  const [searchText] = useDebouncedValue(hasMoreContacts ? text.trim() : '', SEARCH_DELAY_MS);
  const searchedContacts = useQuery({
    queryKey: ['contacts', searchText],
    queryFn: ({ signal }) => backend.listContacts({ query: { q: searchText }, signal }),
    enabled: searchText !== '',
    placeholderData: keepPreviousData,
    gcTime: 0,
  }).data?.contacts;

  const entries = useMemo(
    () =>
      [...(cachedContacts ?? []), ...(searchedContacts ?? [])].map((contact) => ({
        contact,
        searchKey: ` ${foldSearchText(`${contact.name} ${contact.address}`)}`,
      })),
    [cachedContacts, searchedContacts],
  );

  const term = foldSearchText(text).trim();
  if (!term) return [];
  const matches = entries.filter(({ searchKey }) => searchKey.includes(term));
  const wordStartMatches = matches.filter(({ searchKey }) => searchKey.includes(` ${term}`));
  const rankedContacts = [...wordStartMatches, ...matches].map(({ contact }) => contact);
  return removeDuplicateRecipients(rankedContacts, excludedAddresses).slice(
    0,
    MAX_SUGGESTION_COUNT,
  );
}
