export type ImportFailureReason =
  'unsupportedFormat' | 'protectedTrack' | 'unreadableFile' | 'fileTooLarge' | 'storageFull';
