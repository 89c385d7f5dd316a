// Synthesises short signals with the Web Audio API, so the app ships no sound files.
import { SECOND_MS } from '@rookscout/core/time.js';

const VOLUME = 0.6;
// A tone that starts or stops at full volume clicks.
const FADE_SECONDS = 0.01;
const GAP_SECONDS = 0.06;
// Bluetooth output lags behind the context's time.
const CLOSE_DELAY_SECONDS = 0.5;

function scheduleTone(context, { frequencyHz, seconds }, startTime) {
  const endTime = startTime + seconds;
  const envelope = context.createGain();
  envelope.gain.setValueAtTime(0, startTime);
  envelope.gain.linearRampToValueAtTime(VOLUME, startTime + FADE_SECONDS);
  envelope.gain.setValueAtTime(VOLUME, endTime - FADE_SECONDS);
  envelope.gain.linearRampToValueAtTime(0, endTime);
  envelope.connect(context.destination);

  const oscillator = context.createOscillator();
  oscillator.frequency.value = frequencyHz;
  oscillator.connect(envelope);
  oscillator.start(startTime);
  oscillator.stop(endTime);
  return endTime;
}

export function createTonePlayer(createAudioContext) {
  /** Plays each `{ frequencyHz, seconds }` in turn. An open context drains the battery, so it closes. */
  async function playTones(tones) {
    const context = createAudioContext();
    try {
      await context.resume();
      let endTime = context.currentTime;
      for (const tone of tones) endTime = scheduleTone(context, tone, endTime + GAP_SECONDS);
      const remainingMs = (endTime - context.currentTime + CLOSE_DELAY_SECONDS) * SECOND_MS;
      await new Promise((resolve) => setTimeout(resolve, remainingMs));
    } finally {
      await context.close();
    }
  }

  return { playTones };
}
