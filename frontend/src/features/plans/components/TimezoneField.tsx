import { useState } from 'react';

import { FieldButton } from '@/components/ui/FieldButton';
import { TimezoneSheet } from '@/features/shared/TimezoneSheet';
import { formatTimezone } from '@/utils/dates';

type TimezoneFieldProps = { label: string; onChange: (timezone: string) => void; value: string };

export function TimezoneField({ label, onChange, value }: TimezoneFieldProps) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <FieldButton label={label} onPress={() => setIsOpen(true)} text={formatTimezone(value)} />
      <TimezoneSheet isVisible={isOpen} onClose={() => setIsOpen(false)} onSelect={onChange} value={value} />
    </>
  );
}
