import { AppText } from './AppText';
import { mergeClasses } from './mergeClasses';

export interface SectionHeadingProps {
  title: string;
  className?: string;
}

export function SectionHeading({ title, className }: SectionHeadingProps) {
  return (
    <AppText
      role="heading"
      aria-level={2}
      className={mergeClasses('px-1 pt-2 font-semibold text-sm text-muted', className)}
    >
      {title}
    </AppText>
  );
}
