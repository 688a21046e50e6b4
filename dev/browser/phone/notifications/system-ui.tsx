import type { ReactNode } from 'react';
import { createRoot } from 'react-dom/client';
import { BrandMark } from '../../../../mobile/src/components/BrandMark';
import type {
  LocalNotification,
  NotificationAccess,
} from '../../../../mobile/src/platform/notifications';
import './system-ui.css';

// What a phone's system draws over an app.

const banners = Object.assign(document.createElement('div'), { className: 'system-banners' });
document.body.append(banners);

function draw(parent: Element, render: (remove: () => void) => ReactNode) {
  const host = parent.appendChild(document.createElement('div'));
  const root = createRoot(host);
  function remove() {
    root.unmount();
    host.remove();
  }
  root.render(render(remove));
}

/** Resolves with the value of the button that closed it. */
const showDialog = (title: string, content: ReactNode) =>
  new Promise<string>((resolve) =>
    draw(document.body, (remove) => (
      <dialog
        className="system-dialog"
        aria-label={title}
        ref={(dialog) => dialog?.showModal()}
        onClose={({ currentTarget }) => {
          resolve(currentTarget.returnValue);
          remove();
        }}
      >
        <form method="dialog">
          <h2>{title}</h2>
          {content}
        </form>
      </dialog>
    )),
  );

export async function askForPermission() {
  const choice = await showDialog(
    'Allow Afterglow to send you notifications?',
    <>
      <p>You can change this later in the phone’s settings.</p>
      <button>Don’t allow</button>
      <button value="allow">Allow</button>
    </>,
  );
  return choice === 'allow';
}

export function showSystemSettings(
  access: NotificationAccess,
  onChange: (change: Partial<NotificationAccess>) => void,
) {
  const setting = (name: keyof NotificationAccess, label: string) => (
    <label>
      {label}
      <input
        type="checkbox"
        defaultChecked={access[name]}
        onChange={({ target }) => onChange({ [name]: target.checked })}
      />
    </label>
  );
  return showDialog(
    'Phone settings for Afterglow',
    <>
      {setting('allowed', 'Allow notifications')}
      {setting('punctual', 'Allow exact alarms')}
      <button>Back to Afterglow</button>
    </>,
  );
}

export function showBanner({ title, body }: LocalNotification, onTap: () => void) {
  draw(banners, (remove) => (
    <div className="system-banner" role="status" aria-label="Notification" onClick={remove}>
      <button onClick={onTap}>
        <BrandMark size={30} />
        <span>
          <b>{title}</b>
          {body}
        </span>
      </button>
      <button aria-label="Dismiss">×</button>
    </div>
  ));
}
