import { type ReactNode, useState } from 'react';
import { Button, type ButtonProps } from '../button';

interface DialogButtonProps extends Omit<ButtonProps, 'children'> {
  label: string;
  children: (closeDialog: () => void) => ReactNode;
}

/** A button that mounts a dialog, so that each opening starts with fresh state. */
export function DialogButton({ label, children, ...buttonProps }: DialogButtonProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button aria-haspopup="dialog" onClick={() => setIsOpen(true)} {...buttonProps}>
        {label}
      </Button>
      {isOpen && children(() => setIsOpen(false))}
    </>
  );
}
