import logins from '../../accounts.json';
import { NEWCOMER } from '../../households/newcomer';
import './accounts.css';
import { Section } from './Section';

const HOUSEHOLDS = ['This home', 'Neighbour', 'Other remote'];

export function LoginsSection() {
  return (
    <Section title="Test logins">
      <table className="logins">
        <thead className="hint">
          <tr>
            <th>Username</th>
            <th>Password</th>
            <th>PIN</th>
          </tr>
        </thead>
        <tbody>
          {logins.map(({ username, password, pin }, index) => (
            <tr key={username}>
              <td>
                <samp>{username}</samp> <span className="hint">{HOUSEHOLDS[index]}</span>
              </td>
              <td>
                <samp>{password}</samp>
              </td>
              <td>
                <samp>{pin}</samp>
              </td>
            </tr>
          ))}
        </tbody>
      </table>
      <p className="hint">
        <samp>{NEWCOMER}</samp> lives here too, and has an account to activate.
      </p>
    </Section>
  );
}
