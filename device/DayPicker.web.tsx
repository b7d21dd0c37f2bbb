import type { DayPickerProps } from './DayPicker';

export default function DayPicker({
  label,
  value,
  maxDay = '9999-12-31',
  dark,
  style,
  onChange,
}: DayPickerProps) {
  return (
    <input
      type="date"
      aria-label={label}
      value={value}
      max={maxDay}
      onChange={(event) => onChange(event.target.value)}
      style={{
        boxSizing: 'border-box',
        width: '100%',
        padding: Number(style.padding),
        border: 0,
        background: 'none',
        color: String(style.color),
        colorScheme: dark ? 'dark' : 'light',
        font: `${style.fontSize}px -apple-system, 'Segoe UI', Roboto, sans-serif`,
      }}
    />
  );
}
