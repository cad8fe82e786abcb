import { MAX_QUESTION_LENGTH } from '@letterdone/core';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import { useIsAiLocked, useOutOfCreditToast } from '../../../hooks/useCredits';
import { AppText, colours, IconButton, Pill, useBottomBarOffset } from '../../ui';

interface QuestionInputProps {
  value: string;
  /** In credits. Undefined while it is unknown. */
  estimate: number | undefined;
  isAnswering: boolean;
  onChangeText: (text: string) => void;
  onSubmit: () => void;
}

export function QuestionInput({
  value,
  estimate,
  isAnswering,
  onChangeText,
  onSubmit,
}: QuestionInputProps) {
  const { t } = useTranslation('ai');
  const paddingBottom = useBottomBarOffset();
  const isLocked = useIsAiLocked(estimate);
  const showOutOfCreditToast = useOutOfCreditToast();
  const isEmpty = value.trim() === '';

  function submitQuestion() {
    if (isLocked) showOutOfCreditToast();
    else if (!isEmpty && !isAnswering) onSubmit();
  }

  return (
    <View className="gap-1.5 px-4 pt-1.5" style={{ paddingBottom }}>
      {estimate !== undefined && (
        <AppText className="text-center text-xs text-secondary">
          {t('chat.costHint', { count: estimate })}
        </AppText>
      )}
      <Pill className="web:focus-within:border-accent">
        <TextInput
          aria-label={t('chat.placeholder')}
          className="min-h-11 min-w-0 flex-1 px-4 py-0 font-normal text-[16px] text-primary web:outline-none"
          value={value}
          maxLength={MAX_QUESTION_LENGTH}
          placeholder={t('chat.placeholder')}
          placeholderTextColor={colours.muted}
          selectionColor={colours.accent}
          keyboardAppearance="dark"
          enterKeyHint="send"
          onChangeText={onChangeText}
          onSubmitEditing={submitQuestion}
        />
        <IconButton
          variant="primary"
          icon={isLocked ? 'lock-closed' : 'arrow-up'}
          label={t('chat.send')}
          busy={isAnswering}
          disabled={isEmpty && !isLocked}
          onPress={submitQuestion}
        />
      </Pill>
    </View>
  );
}
