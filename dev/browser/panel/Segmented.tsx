interface Props<Value> {
  label: string;
  options: Record<string, Value>;
  value: Value | undefined;
  onChange(value: Value): void;
}

/** A choice between a few values, keyed by their names. */
export function Segmented<const Value>({ label, options, value, onChange }: Props<Value>) {
  return (
    <div className="segmented" role="group" aria-label={label}>
      {Object.entries(options).map(([name, option]) => (
        <button key={name} aria-pressed={option === value} onClick={() => onChange(option)}>
          {name}
        </button>
      ))}
    </div>
  );
}
