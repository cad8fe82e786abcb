import { Icon, ListRow, Spinner, Tile, type IconName, type ListRowProps } from '../ui';

interface SettingsRowProps extends ListRowProps {
  icon: IconName;
  iconColour?: string;
  /** Shows a spinner instead of the chevron. */
  busy?: boolean;
}

/** A row with a round icon, and a chevron when it opens something. */
export function SettingsRow({ icon, iconColour, busy = false, ...rowProps }: SettingsRowProps) {
  const chevron = rowProps.onPress && <Icon name="chevron-forward" size={18} />;
  return (
    <ListRow
      className="bg-surface"
      aria-busy={busy}
      leading={<Tile round icon={icon} iconColour={iconColour} />}
      trailing={busy ? <Spinner /> : chevron}
      {...rowProps}
    />
  );
}
