import logins from '../../dev/accounts.json' with { type: 'json' };
import { en } from '../../mobile/src/i18n/en';
import { nb } from '../../mobile/src/i18n/nb';

export const [VIEWER, , OTHER_EQUIPMENT_VIEWER] = logins;

/** A call that the tour holds back must stay pending for as long as a stop takes. */
const NO_TIMEOUTS = "Object.defineProperty(XMLHttpRequest.prototype, 'timeout', { set() {} })";

/** Matches one of the app's strings from its start. A value that is left out matches anything. */
const wordsIn =
  (language) =>
  (key, values = {}) => {
    const path = (key.includes(':') ? key : `common:${key}`).split(/[:.]/);
    const words = path.reduce((strings, name) => strings[name], language);
    const pattern = words
      .replaceAll('?', '\\?')
      .replace(/{{(\w+)}}/g, (_, name) => values[name] ?? '.*');
    return new RegExp(`^${pattern}`);
  };

/** Someone with a new phone, who finds things by the keys of their words and so in any language. */
export async function startVisitor(world, { locale = 'en-GB', ...device }) {
  const answers = new Map();
  const held = [];
  const phone = await world.openPhone({
    ...device,
    locale,
    reducedMotion: 'reduce',
    prepare: (page) => page.addInitScript(NO_TIMEOUTS),
  });
  const words = wordsIn(locale === 'nb-NO' ? nb : en);
  const shown = (locator) => locator.filter({ visible: true });
  const control = (role, key, values) => shown(phone.getByRole(role, { name: words(key, values) }));

  const visitor = {
    phone,
    locale,
    words,
    control,
    // The topmost screen or sheet comes last.
    tap: (key, values) => control('button', key, values).last().click(),
    toggle: (key) => control('switch', key).last().click(),
    tapNamed: (name) => phone.getByRole('button', { name }).first().click(),
    openTab: (name) => control('tab', `tabs.${name}`).click(),
    see: (key, values) =>
      shown(phone.getByText(words(key, values)))
        .first()
        .waitFor(),
    search: (typed) => phone.getByRole('searchbox').fill(typed),

    /** A screen that refreshes by itself may have taken the button away already. */
    retry: () => control('button', 'retry').evaluateAll((buttons) => buttons.at(-1)?.click()),

    async openFromMenu(name) {
      await visitor.openTab('Menu');
      await visitor.tap(`menu:rows.${name}.label`);
    },

    /** Fills in the Sign-in screen that is open. */
    async signIn(login = VIEWER) {
      for (const name of ['username', 'password']) {
        await shown(phone.getByLabel(words(`account:fields.${name}.label`))).fill(login[name]);
      }
      await phone.keyboard.press('Enter');
    },

    /** Keeps the controls over a video in view, as a screen reader's focus does. */
    pinControls: () => control('button', 'player:showControls').focus(),

    /** From now on these backend paths get this answer. With none, they are left waiting. */
    async answer(paths, response) {
      const send = (route) => {
        const given = answers.get(new URL(route.request().url()).pathname);
        return given ? route.fulfill(given) : held.push(route);
      };
      for (const path of paths) answers.set(path, response);
      await phone.route(({ pathname }) => paths.includes(pathname), send);
      await Promise.all(held.splice(0).map(send));
    },
  };
  return visitor;
}
