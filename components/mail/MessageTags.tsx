import type { MessageHeader } from '@letterdone/core';
import { View } from 'react-native';
import { useAccountFeatures } from '../../hooks/useAccountFeatures';
import { formatDateTime } from '../../utils/dates';
import { colours, Tag } from '../ui';

interface MessageTagsProps {
  message: MessageHeader;
}

/** The return time of a snoozed message, and its labels. */
export function MessageTags({ message }: MessageTagsProps) {
  // Most rows have neither, and then subscribe to no query.
  return message.snoozedUntil || message.labels.length > 0 ? <TagLine message={message} /> : null;
}

function TagLine({ message }: MessageTagsProps) {
  const hasFeature = useAccountFeatures();
  const labels = hasFeature(message.accountId, 'labels') ? message.labels : [];
  return (
    <View className="flex-row flex-wrap gap-x-1.5">
      {message.snoozedUntil && (
        <Tag
          icon="time-outline"
          label={formatDateTime(message.snoozedUntil)}
          colour={colours.warning}
          className="mt-1"
        />
      )}
      {labels.map((label) => (
        <Tag key={label} icon="pricetag-outline" label={label} className="mt-1" />
      ))}
    </View>
  );
}
