import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { splitLinks } from '../../../utils/links';
import { openExternalLink } from '../../../services/externalLinks';
import { AppText, Panel } from '../../ui';

interface PlainBodyProps {
  text: string;
}

export function PlainBody({ text }: PlainBodyProps) {
  const { t } = useTranslation('mail');
  const segments = useMemo(() => splitLinks(text.trim()), [text]);
  return (
    <Panel className="p-4">
      <AppText selectable className="leading-6">
        {segments.length === 0 && <AppText className="text-muted">{t('message.noText')}</AppText>}
        {segments.map(({ text: segmentText, url }, index) =>
          url ? (
            <AppText
              key={index}
              role="link"
              className="leading-6 text-accent underline"
              onPress={() => openExternalLink(url)}
            >
              {segmentText}
            </AppText>
          ) : (
            segmentText
          ),
        )}
      </AppText>
    </Panel>
  );
}
