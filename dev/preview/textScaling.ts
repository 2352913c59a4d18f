import { Dimensions, type TextProps } from 'react-native';

const DEFAULT_BROWSER_FONT_SIZE = 16;
const TEXT_SELECTOR = ':is([dir], [dir] span[class]):not([data-is-scaled])';

/** The part of a React fiber that leads from an element to the props of its components. */
interface Fiber {
  memoizedProps: TextProps | null;
  return: Fiber | null;
}

/** React Native for Web drops the scaling props, so they are read from the component tree. */
function findMaxFontScale(element: Element): number {
  let fiber: Fiber | null | undefined = Object.entries(element).find(([key]) =>
    key.startsWith('__reactFiber$'),
  )?.[1];
  for (; fiber; fiber = fiber.return) {
    const { allowFontScaling, maxFontSizeMultiplier } =
      fiber.memoizedProps ?? {};
    if (allowFontScaling === false) {
      return 1;
    }
    if (maxFontSizeMultiplier) {
      return maxFontSizeMultiplier;
    }
  }
  return Infinity;
}

function scaleNewText(fontScale: number): void {
  const elements = [...document.querySelectorAll<HTMLElement>(TEXT_SELECTOR)];
  const measurements = elements.map(element => {
    const { fontSize, lineHeight } = getComputedStyle(element);
    const scaledParent = element.parentElement?.closest('[data-is-scaled]');
    const isInherited =
      scaledParent && getComputedStyle(scaledParent).fontSize === fontSize;
    return { element, fontSize, lineHeight, isInherited };
  });
  for (const { element, fontSize, lineHeight, isInherited } of measurements) {
    const scale = Math.min(fontScale, findMaxFontScale(element));
    element.dataset.isScaled = 'true';
    if (scale !== 1 && !isInherited) {
      element.style.fontSize = `calc(${fontSize} * ${scale})`;
      element.style.lineHeight = `calc(${lineHeight} * ${scale})`;
    }
  }
}

/** Makes the app follow the browser's font size setting, as it follows a phone's text size. */
export function startTextScaling(): void {
  const { fontSize } = getComputedStyle(document.documentElement);
  const fontScale = parseFloat(fontSize) / DEFAULT_BROWSER_FONT_SIZE;
  if (fontScale === 1) {
    return;
  }
  const reportFontScale = (): void => {
    Object.assign(Dimensions.get('window'), { fontScale });
  };
  reportFontScale();
  Dimensions.addEventListener('change', reportFontScale);
  new MutationObserver(() => scaleNewText(fontScale)).observe(document.body, {
    childList: true,
    subtree: true,
  });
}
