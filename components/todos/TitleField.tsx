import { getLocales } from 'expo-localization';
import { useDeferredValue, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { TodoForm } from '../../hooks/useTodoForm';
import { formatDueDate } from '../../utils/dueDates';
import { findDuePhrase } from '../../utils/duePhrases';
import { FilterChip, TextField, type TextFieldProps } from '../ui';

interface TitleFieldProps extends Pick<
  TextFieldProps,
  'autoFocus' | 'placeholder' | 'onSubmitEditing' | 'ref'
> {
  form: TodoForm;
}

/** The title, with a chip that proposes a due date when the title names one. */
export function TitleField({ form, ...fieldProps }: TitleFieldProps) {
  const { t, i18n } = useTranslation('todos');
  const { title, dueAt } = form.values;
  const deferredTitle = useDeferredValue(title);
  const duePhrase = useMemo(() => {
    const deviceLocale = getLocales().find(({ languageCode }) => languageCode === i18n.language);
    return findDuePhrase(deferredTitle, deviceLocale?.languageTag ?? i18n.language, new Date());
  }, [deferredTitle, i18n.language]);

  return (
    <View>
      <TextField
        label={t('titleLabel')}
        value={title}
        error={form.titleError}
        enterKeyHint="done"
        onChangeText={(text) => form.changeValues({ title: text })}
        {...fieldProps}
      />
      {duePhrase && duePhrase.dueAt !== dueAt && (
        <FilterChip
          icon="calendar-outline"
          label={t('due.suggestion', { date: formatDueDate(duePhrase.dueAt) })}
          className="self-start"
          onPress={() =>
            form.changeValues({ title: duePhrase.remainingText, dueAt: duePhrase.dueAt })
          }
        />
      )}
    </View>
  );
}
