/** Keeps the hi-hats up to 8 kHz, whose subdivisions tell a tempo from its half and its double. */
export const ANALYSIS_SAMPLE_RATE = 16_000;
/** 8 ms. A power of two, because each octave band halves the sample rate. */
export const SAMPLES_PER_FRAME = 128;
export const FRAME_RATE = ANALYSIS_SAMPLE_RATE / SAMPLES_PER_FRAME;

/** Returns the beat period. In this directory, every period and lag is a number of frames. */
export function convertBpmToPeriod(bpm: number): number {
  return (60 * FRAME_RATE) / bpm;
}

export function convertPeriodToBpm(period: number): number {
  return (60 * FRAME_RATE) / period;
}
