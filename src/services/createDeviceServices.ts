import { createDeviceAudioDecoder } from './audio-decoder/deviceAudioDecoder';
import { createDeviceBackupFile } from './backup-file/deviceBackupFile';
import type { Billing } from './billing/Billing';
import { systemClock } from './clock/systemClock';
import { createSystemServices } from './createSystemServices';
import { createDeviceCuePlayer } from './cue-player/deviceCuePlayer';
import { createDeviceFilePicker } from './file-picker/deviceFilePicker';
import { createDeviceFileStorage } from './file-storage/deviceFileStorage';
import { createDeviceIncomingFiles } from './incoming-files/deviceIncomingFiles';
import { createDeviceKeepAwake } from './keep-awake/deviceKeepAwake';
import { createDeviceKeyValueStorage } from './key-value-storage/deviceKeyValueStorage';
import { createDeviceMusicLibrary } from './music-library/deviceMusicLibrary';
import { createDeviceNetworkMonitor } from './network-monitor/deviceNetworkMonitor';
import {
  createDevicePlaybackEngine,
  registerPlaybackService,
} from './playback-engine/devicePlaybackEngine';
import type { Services } from './Services';
import { createDeviceSpeechRenderer } from './speech-renderer/deviceSpeechRenderer';

/** Call once, at start: it also registers Android's background playback task. */
export function createDeviceServices(billing: Billing): Services {
  void registerPlaybackService();
  return {
    ...createSystemServices(),
    audioDecoder: createDeviceAudioDecoder(),
    backupFile: createDeviceBackupFile(),
    billing,
    clock: systemClock,
    cuePlayer: createDeviceCuePlayer(),
    filePicker: createDeviceFilePicker(),
    fileStorage: createDeviceFileStorage(),
    incomingFiles: createDeviceIncomingFiles(),
    keepAwake: createDeviceKeepAwake(),
    keyValueStorage: createDeviceKeyValueStorage(),
    musicLibrary: createDeviceMusicLibrary(),
    networkMonitor: createDeviceNetworkMonitor(),
    playbackEngine: createDevicePlaybackEngine(systemClock),
    speechRenderer: createDeviceSpeechRenderer(),
  };
}
