export type DecoderOptions = {
  /** Output sample rate in Hz. */
  sampleRate: number;
  /** Track time of the first sample. */
  startMs: number;
};

type OpenedDecoder = {
  decoderId: number;
  /** Duration of the whole file. Exact also for variable-bitrate MP3 without a Xing header. */
  durationMs: number;
};

/** Decodes off the JS thread, with memory proportional to one chunk. */
export type AudioDecoder = {
  /** `fileUri` is absolute. Rejects when the file has no audio that this device can decode. */
  openDecoder: (fileUri: string, options: DecoderOptions) => Promise<OpenedDecoder>;
  /**
   * Resolves to the next `sampleCount` samples of low-pass filtered mono PCM in the range -1 to 1.
   * The last chunk is shorter, and every chunk after it is empty.
   */
  readSamples: (decoderId: number, sampleCount: number) => Promise<Float32Array>;
  closeDecoder: (decoderId: number) => Promise<void>;
};
