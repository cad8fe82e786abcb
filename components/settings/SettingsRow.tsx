import { Icon, ListRow, Tile, type IconName, type ListRowProps } from '../ui';

interface SettingsRowProps extends ListRowProps {
  icon: IconName;
  iconColour?: string;
}

/** A row with a round icon, and a chevron when it opens something. */
export function SettingsRow({ icon, iconColour, ...rowProps }: SettingsRowProps) {
  return (
    <ListRow
      className="bg-surface"
      leading={<Tile round icon={icon} iconColour={iconColour} />}
      trailing={rowProps.onPress && <Icon name="chevron-forward" size={18} />}
      {...rowProps}
    />
  );
}
