import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';
import { AppText } from './AppText';

type AlertTextProps = { message: string; isError?: boolean };

/** Text that screen readers announce when it appears: by default, the error of a field. */
export function AlertText({ message, isError = true }: AlertTextProps): ReactElement {
  useEffect(() => AccessibilityInfo.announceForAccessibility(message), [message]);
  return (
    <AppText
      variant={isError ? 'caption' : 'bodyBold'}
      color={isError ? 'error' : undefined}
      role="alert"
      numberOfLines={4}
    >
      {message}
    </AppText>
  );
}
