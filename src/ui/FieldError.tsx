import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';
import { AppText } from './AppText';

type FieldErrorProps = { message: string };

export function FieldError({ message }: FieldErrorProps): ReactElement {
  useEffect(() => AccessibilityInfo.announceForAccessibility(message), [message]);
  return (
    <AppText variant="caption" color="error" role="alert">
      {message}
    </AppText>
  );
}
