import { calendarDateSchema } from '@holgabun/contracts/common/fields';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

interface DateFilterProps {
  label: string;
  value: string | undefined;
  onChange: (date: string) => void;
}

export function DateFilter({ label, value = '', onChange }: DateFilterProps): ReactNode {
  // The form holds a partly typed date, such as year 0002, which the URL must not.
  const { register } = useForm({ values: { date: value } });

  function applyDate(date: string): void {
    if (date === '' || calendarDateSchema.safeParse(date).success) {
      onChange(date);
    }
  }

  return (
    <label className="flex items-center gap-2">
      <span className="text-muted">{label}</span>
      <input
        type="date"
        className="input h-10"
        {...register('date', { onChange: (event) => applyDate(event.target.value) })}
      />
    </label>
  );
}
