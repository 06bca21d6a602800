import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';

import { Button, Touchable } from '@/components/common';
import { Sheet } from '@/components/shared';

interface WheelSheetProps {
  label: string;
  /** The current value in words. */
  shown: string | undefined;
  disabled?: boolean;
  onDone?: () => void;
  children: ReactNode;
}

/** iOS draws its pickers as wheels, so the field's box opens one in a sheet. */
export function WheelSheet({ label, shown, disabled, onDone, children }: WheelSheetProps): ReactNode {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const show = (): void => {
    Keyboard.dismiss();
    setOpen(true);
  };
  const finish = (): void => {
    onDone?.();
    setOpen(false);
  };
  return (
    <>
      <Touchable
        aria-label={label}
        aria-valuetext={shown}
        disabled={disabled}
        onPress={show}
        style={StyleSheet.absoluteFill}
      />
      {open && (
        <Sheet title={label} onClose={() => setOpen(false)}>
          {children}
          <Button label={t('common.done')} onPress={finish} />
        </Sheet>
      )}
    </>
  );
}
