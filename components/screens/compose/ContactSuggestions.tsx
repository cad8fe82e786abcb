import type { Contact } from '@letterdone/core';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { getInitials } from '../../../utils/people';
import { getRecipientLabel } from '../../../utils/recipients';
import { AppText, Tile } from '../../ui';

interface ContactSuggestionsProps {
  contacts: Contact[];
  onSelect: (contact: Contact) => void;
}

export function ContactSuggestions({ contacts, onSelect }: ContactSuggestionsProps) {
  const { t } = useTranslation('compose');
  if (contacts.length === 0) return null;
  return (
    <View role="group" aria-label={t('suggestions')} className="border-b border-border py-1">
      {contacts.map((contact) => (
        <Pressable
          key={contact.address}
          role="button"
          className="flex-row items-center gap-3 py-1.5 active:opacity-60"
          onPress={() => onSelect(contact)}
        >
          <Tile round initials={getInitials(getRecipientLabel(contact))} />
          <View className="flex-1">
            <AppText numberOfLines={1} className="font-medium">
              {getRecipientLabel(contact)}
            </AppText>
            {contact.name ? (
              <AppText numberOfLines={1} className="text-sm text-muted">
                {contact.address}
              </AppText>
            ) : null}
          </View>
        </Pressable>
      ))}
    </View>
  );
}
