export const DateInput = ({ label, value, onChange, min, max, invalid, boxStyle, textStyle }) => {
  const { paddingHorizontal, ...box } = boxStyle;
  return (
    <input
      type="date"
      aria-label={label}
      aria-invalid={invalid}
      value={value}
      min={min}
      max={max ?? '2199-12-31'}
      onChange={event => onChange(event.target.value)}
      style={{
        ...box,
        ...textStyle,
        paddingInline: paddingHorizontal,
        borderStyle: 'solid',
        boxSizing: 'border-box',
        width: '100%',
        minWidth: 0,
      }}
    />
  );
};
