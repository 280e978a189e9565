/** Subdirectories of the document directory. */
export const AUDIO_DIRECTORY = 'audio';
export const ARTWORK_DIRECTORY = 'artwork';
/** Holds files that are still being written. Emptied at each start. */
export const TEMPORARY_DIRECTORY = 'temporary';
