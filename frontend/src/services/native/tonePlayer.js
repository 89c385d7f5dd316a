import { createTonePlayer } from '../tonePlayer.js';

export function createNativeTonePlayer(loadAudioApi) {
  return createTonePlayer(() => {
    const { AudioContext, AudioManager } = loadAudioApi();
    // The library's default category ignores the silent switch, and stops the user's music.
    AudioManager.setAudioSessionOptions({ iosCategory: 'ambient', iosMode: 'default' });
    return new AudioContext();
  });
}
