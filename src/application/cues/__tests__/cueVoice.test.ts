import { createFakeSpeechRenderer } from '@dev/fakeSpeechRenderer';
import { createTestContext } from '@/application/__tests__/createTestContext';
import { speakCueSample } from '@/application/cues/cueVoice';

describe('speakCueSample', () => {
  it('speaks the count with the cue voice and volume', async () => {
    const speechRenderer = createFakeSpeechRenderer(['en']);

    await speakCueSample(
      createTestContext({ services: { speechRenderer }, settings: { cueVolume: 0.5 } }),
    );

    expect(speechRenderer.spokenSamples).toEqual([
      { text: 'three, two, one, Go!', voiceId: 'voice-en', volume: 0.5 },
    ]);
  });

  it('fails when the language has no voice', async () => {
    const speechRenderer = createFakeSpeechRenderer(['fr']);

    const result = await speakCueSample(createTestContext({ services: { speechRenderer } }));

    expect(result).toEqual({ ok: false, error: 'voiceUnavailable' });
  });
});
