import type { ReactNode } from 'react';

interface Props {
  title: string;
  /** A few words on the current state, beside the title. */
  status?: ReactNode;
  children: ReactNode;
}

/** One topic of the panel. Plain buttons and fields are styled, as are `.row` and `.hint`. */
export function Section({ title, status, children }: Props) {
  return (
    <section aria-label={title}>
      <header className="row">
        <h2>{title}</h2>
        <span className="hint">{status}</span>
      </header>
      {children}
    </section>
  );
}
