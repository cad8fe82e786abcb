import { AppText } from './AppText';
import { BottomSheet, type BottomSheetProps } from './BottomSheet';
import { Icon, type IconName } from './Icon';
import { ListRow } from './ListRow';
import { mergeClasses } from './mergeClasses';
import { colours } from './theme';

export interface SheetOption<Value> {
  value: Value;
  label: string;
  description?: string;
  /** Muted text at the right, such as a count or a time. */
  detail?: string;
  icon?: IconName;
  iconColour?: string;
  destructive?: boolean;
}

export interface OptionSheetProps<Value> extends Omit<BottomSheetProps, 'children'> {
  options: readonly SheetOption<Value>[];
  /** The current choice. Omit it for a menu of actions. */
  selectedValue?: Value;
  /** Called after `onClose`. */
  onSelect: (value: Value) => void;
}

export function OptionSheet<Value extends string | number | null>({
  options,
  selectedValue,
  onSelect,
  ...sheetProps
}: OptionSheetProps<Value>) {
  return (
    <BottomSheet {...sheetProps}>
      {options.map(({ value, ...option }) => (
        <OptionRow
          key={String(value)}
          {...option}
          selected={selectedValue === undefined ? undefined : value === selectedValue}
          onPress={() => {
            sheetProps.onClose();
            onSelect(value);
          }}
        />
      ))}
    </BottomSheet>
  );
}

export interface OptionRowProps extends Omit<SheetOption<unknown>, 'value'> {
  /** Makes the row a radio button. Omit it for an action. */
  selected?: boolean;
  onPress: () => void;
}

export function OptionRow({
  label,
  description,
  detail,
  icon,
  destructive = false,
  iconColour = destructive ? colours.danger : colours.accent,
  selected,
  onPress,
}: OptionRowProps) {
  return (
    <ListRow
      role={selected === undefined ? 'button' : 'radio'}
      aria-checked={selected}
      className={selected ? 'border-accent/60' : undefined}
      leading={icon && <Icon name={icon} size={20} colour={iconColour} />}
      trailing={
        <>
          {detail ? <AppText className="text-sm text-muted">{detail}</AppText> : null}
          {selected && <Icon name="checkmark" size={20} colour={colours.accent} />}
        </>
      }
      onPress={onPress}
    >
      <AppText className={mergeClasses('font-medium', destructive && 'text-danger')}>
        {label}
      </AppText>
      {description ? <AppText className="text-sm text-muted">{description}</AppText> : null}
    </ListRow>
  );
}
