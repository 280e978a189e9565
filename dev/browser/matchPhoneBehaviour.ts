import { AccessibilityInfo, UIManager } from 'react-native';

const LONG_PRESS_MS = 300;

type LayoutCallback = (x: number, y: number, width: number, height: number) => void;

function calculateLayoutOffset(element: Element | null, side: 'offsetLeft' | 'offsetTop'): number {
  return element instanceof HTMLElement
    ? element[side] + calculateLayoutOffset(element.offsetParent, side)
    : 0;
}

/** Ignores scroll offsets, as on a phone. The playlist's drag and drop depends on that. */
function measureLayout(
  element: HTMLElement,
  ancestor: HTMLElement,
  _onFailure: unknown,
  onSuccess: LayoutCallback,
): void {
  const x =
    calculateLayoutOffset(element, 'offsetLeft') - calculateLayoutOffset(ancestor, 'offsetLeft');
  const y =
    calculateLayoutOffset(element, 'offsetTop') - calculateLayoutOffset(ancestor, 'offsetTop');
  onSuccess(x, y, element.offsetWidth, element.offsetHeight);
}

/** A browser would scroll a touch that moves after a long press, and cancel the drag. */
function preventScrollAfterLongPress(): void {
  let touchStartMs = 0;
  document.addEventListener('touchstart', ({ timeStamp }) => (touchStartMs = timeStamp));
  document.addEventListener(
    'touchmove',
    (event) => {
      // The events of a scroll that has already started are not cancelable.
      if (event.cancelable && event.timeStamp - touchStartMs > LONG_PRESS_MS)
        event.preventDefault();
    },
    { passive: false },
  );
}

/** Removes the differences between react-native-web and React Native that affect the app. */
export function matchPhoneBehaviour(): void {
  Object.assign(UIManager, { measureLayout });
  AccessibilityInfo.sendAccessibilityEvent = () => undefined;
  document.body.style.userSelect = 'none';
  preventScrollAfterLongPress();
}
