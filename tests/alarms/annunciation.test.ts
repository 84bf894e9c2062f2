import { act, renderHook } from '@testing-library/react-native';
import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { Vibration } from 'react-native';

import { useAnnunciation } from '@/hooks/alarms/use-annunciation';
import { deviceAnnunciator } from '@/services/device/annunciator';

import { signIn } from '../support/session';

jest.mock('expo-audio', () => ({ createAudioPlayer: jest.fn(), setAudioModeAsync: jest.fn() }));

const FIRST_EVENT = { id: 'first', cleared_at: null };
const SECOND_EVENT = { id: 'second', cleared_at: null };

let player;
let isVibrating;

async function renderAnnunciation(events) {
  const hook = renderHook(useAnnunciation, { initialProps: events });
  await act(async () => undefined);
  return hook;
}

function getOutputs() {
  return { isPlaying: player.isPlaying, isVibrating };
}

beforeEach(() => {
  player = {
    isPlaying: false,
    play: () => (player.isPlaying = true),
    pause: () => (player.isPlaying = false),
    release: jest.fn(),
  };
  isVibrating = false;
  jest.mocked(createAudioPlayer).mockReturnValue(player);
  jest.mocked(setAudioModeAsync).mockResolvedValue();
  jest.spyOn(Vibration, 'vibrate').mockImplementation(() => (isVibrating = true));
  jest.spyOn(Vibration, 'cancel').mockImplementation(() => (isVibrating = false));
  signIn(undefined, { annunciator: deviceAnnunciator });
});

test('an active event sounds and vibrates', async () => {
  await renderAnnunciation([FIRST_EVENT]);

  expect(getOutputs()).toEqual({ isPlaying: true, isVibrating: true });
});

test('an event that has cleared is silent', async () => {
  await renderAnnunciation([{ ...FIRST_EVENT, cleared_at: '2026-03-01T10:00:00Z' }]);

  expect(getOutputs()).toEqual({ isPlaying: false, isVibrating: false });
});

test('acknowledging the last event stops both', async () => {
  const { rerender } = await renderAnnunciation([FIRST_EVENT]);

  rerender([]);

  expect(getOutputs()).toEqual({ isPlaying: false, isVibrating: false });
});

test('silencing stops both', async () => {
  const { result } = await renderAnnunciation([FIRST_EVENT]);

  act(() => result.current.silenceEvents());

  expect(getOutputs()).toEqual({ isPlaying: false, isVibrating: false });
});

test('a new event sounds after the others were silenced', async () => {
  const { result, rerender } = await renderAnnunciation([FIRST_EVENT]);
  act(() => result.current.silenceEvents());

  await act(async () => rerender([SECOND_EVENT, FIRST_EVENT]));

  expect(getOutputs()).toEqual({ isPlaying: true, isVibrating: true });
});

test('a sound that is stopped before it starts never plays', async () => {
  deviceAnnunciator.start()();
  await act(async () => undefined);

  expect(player.isPlaying).toBe(false);
});

test('the sound plays when the audio mode cannot be set', async () => {
  jest.mocked(setAudioModeAsync).mockRejectedValue(new Error('Session is busy.'));

  await renderAnnunciation([FIRST_EVENT]);

  expect(player.isPlaying).toBe(true);
});
