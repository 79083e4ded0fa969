/** `options` is a list of `[value, label]`. */
export function ChoiceRow({label, value, options, onChange}) {
  return (
    <div className="row">
      <span>{label}</span>
      <div className="choices" role="radiogroup" aria-label={label}>
        {options.map(([optionValue, optionLabel]) => (
          <button
            key={optionLabel}
            role="radio"
            aria-checked={optionValue === value}
            onClick={() => onChange(optionValue)}>
            {optionLabel}
          </button>
        ))}
      </div>
    </div>
  );
}
