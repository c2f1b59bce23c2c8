/** React Native Web gives every `Pressable` a tab index. A link inside text has no minimum size. */
const CONTROL_SELECTOR = '[tabindex]:not(span[role=link]), input, textarea, [role=slider]';

function describeControls(elements) {
  /** The DOM has neither `hitSlop` nor `accessible`, so they are read from React's components. */
  function readProp(element, propName) {
    const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber$'));
    let fiber = element[fiberKey]?.return;
    while (fiber && typeof fiber.type !== 'string') {
      if (fiber.memoizedProps?.[propName] !== undefined) return fiber.memoizedProps[propName];
      fiber = fiber.return;
    }
    return undefined;
  }

  function hasAccessibleAncestor({ parentElement }) {
    if (!parentElement) return false;
    const isAccessible =
      readProp(parentElement, 'accessible') ?? parentElement.hasAttribute('tabindex');
    return isAccessible || hasAccessibleAncestor(parentElement);
  }

  return elements
    .filter((element) => element.checkVisibility() && !element.closest('[aria-hidden=true]'))
    .map((element) => ({
      name: element.ariaLabel ?? element.innerText,
      hasRole: element.matches('input, textarea, [role]'),
      targetSize:
        Math.min(element.offsetWidth, element.offsetHeight) +
        2 * (readProp(element, 'hitSlop') ?? 0),
      isNested: hasAccessibleAncestor(element),
    }));
}

/**
 * Describes each control that the page exposes to a screen reader. `isNested` means that it is
 * inside another accessibility element, where VoiceOver cannot reach it.
 */
export function readControls(page) {
  return page.locator(CONTROL_SELECTOR).evaluateAll(describeControls);
}
