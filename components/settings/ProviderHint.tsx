import { useTranslation } from 'react-i18next';
import { findMailPreset } from '../../utils/mailPresets';
import { Banner } from '../ui';

interface ProviderHintProps {
  address: string;
}

/** Says what the provider of `address` needs before it accepts an IMAP login. */
export function ProviderHint({ address }: ProviderHintProps) {
  const { t } = useTranslation('accounts');
  const preset = findMailPreset(address);
  if (!preset || preset.passwordKind === 'regular') return null;

  const provider = preset.name;
  const instruction = t(`passwordHints.${preset.passwordKind}.message`, { provider });
  return (
    <Banner
      icon="key-outline"
      tone={preset.passwordKind === 'oauthOnly' ? 'warning' : 'info'}
      title={t(`passwordHints.${preset.passwordKind}.title`, { provider })}
      message={
        preset.needsImapEnabled ? t('passwordHints.withImapSetting', { instruction }) : instruction
      }
    />
  );
}
