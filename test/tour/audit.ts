import { createRequire } from 'node:module';
import { TOUCH_TARGET } from '../../mobile/src/theme/metrics';

const AXE = createRequire(import.meta.url).resolve('axe-core/axe.min.js');

// The region rule is slow, and can find nothing serious.
const AXE_OPTIONS = {
  resultTypes: ['violations'],
  preload: false,
  selectors: false,
  rules: { region: { enabled: false } },
};

const ROLES = ['button', 'link', 'tab', 'radio', 'switch', 'checkbox', 'slider'];
const CONTROLS = ['button', 'input', ...ROLES.map((role) => `[role=${role}]`)].join();

async function seriousViolations(phone) {
  if (!(await phone.evaluate("'axe' in window"))) await phone.addScriptTag({ path: AXE });
  const { violations } = await phone.evaluate(`axe.run(${JSON.stringify(AXE_OPTIONS)})`);
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html} ${node.failureSummary}`));
}

async function poorControls(phone) {
  const controls = await phone
    .locator(CONTROLS)
    .filter({ visible: true })
    .evaluateAll((elements) =>
      elements
        .filter((element) => !element.closest('[aria-hidden=true]'))
        .map(({ ariaLabel, textContent, outerHTML, offsetWidth: width, offsetHeight: height }) => ({
          label: ariaLabel || textContent,
          html: outerHTML.slice(0, 200),
          width,
          height,
        })),
    );
  return controls.flatMap(({ label, html, width, height }) => {
    if (!label.trim()) return `No name: ${html}`;
    return Math.min(width, height) < TOUCH_TARGET ? `Only ${width}×${height}: ${label}` : [];
  });
}

/** What would stand in someone's way on the screen that the phone shows. */
export const audit = async (phone) => [
  ...(await seriousViolations(phone)),
  ...(await poorControls(phone)),
];
