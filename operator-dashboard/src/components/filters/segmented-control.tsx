import { ToggleGroup } from 'radix-ui';
import type { ReactNode } from 'react';
import type { ChoiceProps } from '../../utils/choices';

export function SegmentedControl({ label, value, options, onChange }: ChoiceProps): ReactNode {
  return (
    <ToggleGroup.Root
      type="single"
      aria-label={label}
      value={value}
      // Radix reports a click on the selected item as an empty value.
      onValueChange={(nextValue) => nextValue && onChange(nextValue)}
      className="flex flex-wrap gap-0.5 rounded-xl border bg-background p-[3px]"
    >
      {options.map((option) => (
        <ToggleGroup.Item
          key={option.value}
          value={option.value}
          className="h-8 rounded-lg px-3 font-semibold text-muted hover:text-foreground data-[state=on]:bg-surface data-[state=on]:text-primary data-[state=on]:shadow"
        >
          {option.label}
        </ToggleGroup.Item>
      ))}
    </ToggleGroup.Root>
  );
}
