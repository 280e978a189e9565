export type Toast = {
  /** Translated text, like `action.label`. */
  message: string;
  action?: { label: string; onPress: () => void };
};

export type ToastState = { toast: Toast | null };
