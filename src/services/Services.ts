import type { AppLifecycle } from './app-lifecycle/AppLifecycle';
import type { AudioDecoder } from './audio-decoder/AudioDecoder';
import type { BackupFile } from './backup-file/BackupFile';
import type { Billing } from './billing/Billing';
import type { Clock } from './clock/Clock';
import type { CuePlayer } from './cue-player/CuePlayer';
import type { FilePicker } from './file-picker/FilePicker';
import type { FileStorage } from './file-storage/FileStorage';
import type { IncomingFiles } from './incoming-files/IncomingFiles';
import type { KeepAwake } from './keep-awake/KeepAwake';
import type { KeyValueStorage } from './key-value-storage/KeyValueStorage';
import type { MusicLibrary } from './music-library/MusicLibrary';
import type { NetworkMonitor } from './network-monitor/NetworkMonitor';
import type { PlaybackEngine } from './playback-engine/PlaybackEngine';
import type { SpeechRenderer } from './speech-renderer/SpeechRenderer';

/** The device capabilities. An entry point builds this object and passes it to the app. */
export type Services = {
  appLifecycle: AppLifecycle;
  audioDecoder: AudioDecoder;
  backupFile: BackupFile;
  billing: Billing;
  clock: Clock;
  cuePlayer: CuePlayer;
  filePicker: FilePicker;
  fileStorage: FileStorage;
  incomingFiles: IncomingFiles;
  keepAwake: KeepAwake;
  keyValueStorage: KeyValueStorage;
  musicLibrary: MusicLibrary;
  networkMonitor: NetworkMonitor;
  playbackEngine: PlaybackEngine;
  speechRenderer: SpeechRenderer;
  /** Returns a new UUID. */
  createId: () => string;
  /** Returns the device's BCP 47 language tags, in the user's order of preference. */
  getSystemLanguageTags: () => string[];
};
