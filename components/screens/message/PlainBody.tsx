import { truncateText } from '@letterdone/core';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { splitLinks } from '../../../utils/links';
import { splitQuotation } from '../../../utils/quotations';
import { AppText, Icon, mergeClasses, Panel, TextButton } from '../../ui';

/** Laying out megabytes of text at once would block a phone's UI thread. */
const PAGE_LENGTH = 50_000;

interface PlainBodyProps {
  text: string;
  onOpenLink: (url: string) => void;
}

export function PlainBody({ text, onOpenLink }: PlainBodyProps) {
  const { t } = useTranslation('mail');
  const [shownLength, setShownLength] = useState(PAGE_LENGTH);
  const { ownText, quotation } = useMemo(
    () => splitQuotation(truncateText(text, shownLength)),
    [text, shownLength],
  );
  const [isQuotationShown, setIsQuotationShown] = useState(false);

  return (
    <Panel testID="plain-body" className="p-4">
      {ownText ? (
        <LinkedText onOpenLink={onOpenLink} text={ownText} />
      ) : (
        <AppText className="text-muted">{t('message.noText')}</AppText>
      )}
      {quotation ? (
        <Pressable
          role="button"
          aria-expanded={isQuotationShown}
          className="-mb-3 min-h-11 flex-row items-center gap-1 self-start active:opacity-60"
          onPress={() => setIsQuotationShown(!isQuotationShown)}
        >
          <Icon name={isQuotationShown ? 'caret-down' : 'caret-forward'} size={12} />
          <AppText className="font-medium text-sm text-muted">{t('message.quotedText')}</AppText>
        </Pressable>
      ) : null}
      {isQuotationShown && (
        <View className="mt-3 border-l-2 border-outline pl-3">
          <LinkedText onOpenLink={onOpenLink} text={quotation} className="text-secondary" />
        </View>
      )}
      {text.length > shownLength && (
        <TextButton
          variant="secondary"
          className="mt-4"
          label={t('message.showMore')}
          onPress={() => setShownLength(shownLength + PAGE_LENGTH)}
        />
      )}
    </Panel>
  );
}

interface LinkedTextProps extends PlainBodyProps {
  className?: string;
}

function LinkedText({ text, className, onOpenLink }: LinkedTextProps) {
  const segments = useMemo(() => splitLinks(text), [text]);
  return (
    <AppText selectable className={mergeClasses('leading-6', className)}>
      {segments.map(({ text: segmentText, url }, index) =>
        url ? (
          <AppText
            key={index}
            role="link"
            className="leading-6 text-accent underline"
            onPress={() => onOpenLink(url)}
          >
            {segmentText}
          </AppText>
        ) : (
          segmentText
        ),
      )}
    </AppText>
  );
}
