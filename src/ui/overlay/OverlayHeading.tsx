import { useEffect, useRef, type ReactElement } from 'react';
import { AccessibilityInfo, type Text } from 'react-native';
import { AppText } from '@/ui/AppText';

/** A screen reader can focus the heading only after the sheet has moved onto the screen. */
const FOCUS_DELAY_MS = 400;

type OverlayHeadingProps = { title: string };

/** Takes the screen reader's focus from the control that opened the overlay. */
export function OverlayHeading({ title }: OverlayHeadingProps): ReactElement {
  const textRef = useRef<Text>(null);

  useEffect(() => {
    const timeout = setTimeout(() => {
      if (textRef.current) AccessibilityInfo.sendAccessibilityEvent(textRef.current, 'focus');
    }, FOCUS_DELAY_MS);
    return () => clearTimeout(timeout);
  }, []);

  return (
    <AppText ref={textRef} variant="title" role="heading" numberOfLines={4}>
      {title}
    </AppText>
  );
}
