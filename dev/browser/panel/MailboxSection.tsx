import type { Mail } from '@afterglow/backend/platform/mailer';
import './accounts.css';
import { Section } from './Section';
import { useDevRoute } from './useDevRoute';

const SHOWN = 3;

export function MailboxSection() {
  const { data: mails = [] } = useDevRoute<Mail[]>('/mail');
  return (
    <Section title="Mailbox" status={mails.length === 0 && 'Mailed codes arrive here'}>
      {mails.slice(0, SHOWN).map(({ to, subject, text }) => (
        <details key={text} className="mail">
          <summary className="row">
            <span>
              {subject}
              <br />
              <span className="hint">{to}</span>
            </span>
            <samp>{/^\d+$/m.exec(text)?.[0]}</samp>
          </summary>
          <p className="hint">{text}</p>
        </details>
      ))}
    </Section>
  );
}
