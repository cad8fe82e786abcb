import dayjs from 'dayjs';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { requestReminderPermission } from '../../services/todos/todoReminders';
import { toBareDate } from '../../utils/dateParts';
import { formatDate } from '../../utils/dates';
import { colours, FilterChip, Icon, SwitchRow } from '../ui';

const DAY_COUNTS = [1, 3, 7];
const DEFAULT_DAY_COUNT = 3;

function getDateAfter(dayCount: number): string {
  return toBareDate(dayjs().add(dayCount, 'day'));
}

interface ReplyReminderProps {
  /** The due date of the waiting to-do as a bare date, or null for no reminder. */
  value: string | null;
  onChange: (value: string | null) => void;
}

/** "Remind me if no reply" in Compose. */
export function ReplyReminder({ value, onChange }: ReplyReminderProps) {
  const { t } = useTranslation('todos');

  function setEnabled(isEnabled: boolean) {
    if (isEnabled) requestReminderPermission();
    onChange(isEnabled ? getDateAfter(DEFAULT_DAY_COUNT) : null);
  }

  return (
    <View>
      <SwitchRow
        title={t('waiting.switch')}
        subtitle={t('waiting.switchHint', {
          date: formatDate(value ?? getDateAfter(DEFAULT_DAY_COUNT)),
        })}
        leading={<Icon name="hourglass-outline" colour={colours.accent} />}
        value={value !== null}
        onChange={setEnabled}
      />
      {value !== null && (
        <View
          role="radiogroup"
          aria-label={t('waiting.delay')}
          className="flex-row flex-wrap gap-x-1.5 pt-1"
        >
          {DAY_COUNTS.map((dayCount) => (
            <FilterChip
              key={dayCount}
              label={t('waiting.afterDays', { count: dayCount })}
              selected={value === getDateAfter(dayCount)}
              onPress={() => onChange(getDateAfter(dayCount))}
            />
          ))}
        </View>
      )}
    </View>
  );
}
