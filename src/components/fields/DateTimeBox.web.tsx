import { useState, type ReactNode } from 'react';

import { DATE_TIME_MODES, type DateTimeBoxProps } from './dateTimeModes';
import { FieldFrame } from './FieldFrame';
import { PickerFace } from './PickerBox';

/** The browser's own input lies unseen over the field, and shows itself once a key is pressed. */
export function DateTimeBox({
  mode,
  max,
  value,
  onChange,
  onBlur,
  ref,
  ...look
}: DateTimeBoxProps): ReactNode {
  const { icon, isValid, format } = DATE_TIME_MODES[mode];
  const [focused, setFocused] = useState(false);
  const [typing, setTyping] = useState(false);

  return (
    <FieldFrame {...look} focused={focused}>
      <PickerFace {...look} icon={icon} shown={isValid(value) ? format(value) : undefined} />
      <input
        ref={ref}
        type={mode}
        aria-label={look.label}
        aria-invalid={Boolean(look.error)}
        disabled={look.disabled}
        max={max}
        value={value}
        onChange={(event) => onChange(event.target.value)}
        onClick={(event) => event.currentTarget.showPicker?.()}
        onKeyDown={() => setTyping(true)}
        onFocus={() => setFocused(true)}
        onBlur={() => {
          setFocused(false);
          setTyping(false);
          onBlur?.();
        }}
        className={`type-body absolute inset-0 h-full w-full rounded-lg border-2 border-transparent bg-surface px-2.5 web:bg-clip-padding web:outline-none ${typing ? '' : 'opacity-0 web:cursor-pointer'}`}
      />
    </FieldFrame>
  );
}
