import { type ReactNode, useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { FormSheet, type FormSheetProps } from './form-sheet';
import { Button, type ButtonProps } from './ui';

interface FormSheetButtonProps<Input extends FieldValues, Output>
  extends
    Pick<ButtonProps, 'label' | 'icon' | 'variant' | 'size' | 'requiresNetwork'>,
    Omit<FormSheetProps<Input, Output>, 'title' | 'isVisible' | 'onClose'> {
  /** The title of the sheet. The default is `label`. */
  title?: string;
}

/** A button that opens a form in a sheet. Typed values stay when the sheet is closed. */
export function FormSheetButton<Input extends FieldValues, Output>({
  label,
  icon,
  variant,
  size,
  requiresNetwork,
  title = label,
  ...sheetProps
}: FormSheetButtonProps<Input, Output>): ReactNode {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  return (
    <>
      <Button
        label={label}
        icon={icon}
        variant={variant}
        size={size}
        requiresNetwork={requiresNetwork}
        onPress={() => setIsSheetVisible(true)}
      />
      <FormSheet
        {...sheetProps}
        title={title}
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
