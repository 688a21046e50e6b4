import { Dimensions, type TextProps } from 'react-native';

/** What react-native-web renders for Text, for Text inside Text, and for TextInput. */
const TEXT = '[dir=auto], [dir=auto] span';

interface Fiber {
  memoizedProps: TextProps | null;
  return: Fiber | null;
}

/** react-native-web drops the props that limit scaling, so they are read from React's own tree. */
function largestScaleOf(element: Element) {
  const [, own] = Object.entries(element).find(([key]) => key.startsWith('__reactFiber')) ?? [];
  for (let fiber: Fiber | null = own; fiber; fiber = fiber.return) {
    const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
    if (allowFontScaling === false) return 1;
    if (maxFontSizeMultiplier) return maxFontSizeMultiplier;
  }
  return Infinity;
}

/** Stands in for the phone's text size setting, which a browser does not pass on. */
export function scaleText(fontScale: number) {
  const tellApp = () => void Object.assign(Dimensions.get('window'), { fontScale });
  tellApp();
  Dimensions.addEventListener('change', tellApp);

  const scaledWithClass = new WeakMap<Element, string>();
  new MutationObserver(() => {
    const changed = [...document.querySelectorAll<HTMLElement>(TEXT)].filter(
      (element) => scaledWithClass.get(element) !== element.className,
    );
    for (const element of changed) {
      const scale = Math.min(fontScale, largestScaleOf(element));
      scaledWithClass.set(element, element.className);
      for (const property of ['lineHeight', 'fontSize'] as const) {
        element.style[property] = '';
        element.style[property] = `${parseFloat(getComputedStyle(element)[property]) * scale}px`;
      }
    }
  }).observe(document.body, { subtree: true, childList: true, attributeFilter: ['class'] });
}
