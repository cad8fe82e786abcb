import { MAX_TODO_TITLE_LENGTH, type ActionItem } from '@letterdone/core';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import { formatDueDate } from '../../utils/dueDates';
import { AppText, Checkbox, colours, Icon, Panel, Tag } from '../ui';

export interface Proposal extends ActionItem {
  isSelected: boolean;
  isAlreadyAdded: boolean;
}

interface ActionItemRowProps {
  proposal: Proposal;
  index: number;
  onChange: (changes: Partial<Proposal>) => void;
}

export function ActionItemRow({ proposal, index, onChange }: ActionItemRowProps) {
  const { t } = useTranslation(['ai', 'todos']);
  const { title, quote, dueAt, isSelected, isAlreadyAdded } = proposal;
  return (
    <Panel className="flex-row items-center p-0 pl-1 web:focus-within:border-accent">
      <Checkbox
        label={title || quote}
        checked={isSelected}
        onChange={(checked) => onChange({ isSelected: checked })}
      />
      <View className="flex-1 pb-3 pl-1 pr-3">
        <View className="pointer-events-none absolute right-3 top-3.5">
          <Icon name="pencil" size={16} />
        </View>
        <TextInput
          multiline
          aria-label={t('actions.itemTitle', { number: index + 1 })}
          className="-mb-2.5 min-h-11 py-2.5 pl-0 pr-7 font-medium text-[16px] leading-[22px] text-primary web:outline-none web:[field-sizing:content]"
          value={title}
          maxLength={MAX_TODO_TITLE_LENGTH}
          scrollEnabled={false}
          submitBehavior="blurAndSubmit"
          enterKeyHint="done"
          keyboardAppearance="dark"
          selectionColor={colours.accent}
          onChangeText={(text) => onChange({ title: text })}
        />
        <View className="pointer-events-none gap-1">
          {isSelected && title.trim() === '' && (
            <AppText role="alert" className="text-sm text-danger">
              {t('todos:titleRequired')}
            </AppText>
          )}
          <AppText numberOfLines={3} className="text-xs text-muted">
            {t('actions.quote', { quote })}
          </AppText>
          {Boolean(dueAt ?? isAlreadyAdded) && (
            <View className="flex-row flex-wrap gap-1.5">
              {dueAt ? <Tag icon="calendar-outline" label={formatDueDate(dueAt)} /> : null}
              {isAlreadyAdded && (
                <Tag
                  icon="checkbox-outline"
                  label={t('actions.alreadyAdded')}
                  colour={colours.accent}
                />
              )}
            </View>
          )}
        </View>
      </View>
    </Panel>
  );
}
