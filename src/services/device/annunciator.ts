import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { Vibration } from 'react-native';

import type { Annunciator } from '@/services/annunciator';

// Android reads pauses and pulses in turn; iOS reads pauses between pulses of a fixed length.
const VIBRATION_PATTERN_MS = [0, 400, 200, 400, 2000];

export const deviceAnnunciator: Annunciator = {
  start() {
    const player = createAudioPlayer(require('../../../assets/alarm.wav'));
    let isStopped = false;
    player.loop = true;
    Vibration.vibrate(VIBRATION_PATTERN_MS, true);
    // The sound plays even if the audio mode cannot be set, as during a call.
    void setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'duckOthers' })
      .catch(() => undefined)
      .then(() => isStopped || player.play());

    return () => {
      isStopped = true;
      Vibration.cancel();
      player.pause();
      player.release();
    };
  },
};
