import type {Scanning} from '../../scanning';

const TONES = {
  hit: {frequency: 1760, starts: [0]},
  miss: {frequency: 220, starts: [0, 0.16]},
};
const SECONDS = 0.09;

let speaker: AudioContext | undefined;

/** Opening the speaker takes a tenth of a second, so it is best done before the first scan. */
export const openSpeaker = (): AudioContext => (speaker ??= new AudioContext());

export const signal: Scanning['signal'] = outcome => {
  const audio = openSpeaker();
  audio.resume();
  const {frequency, starts} = TONES[outcome];
  for (const start of starts) {
    const tone = new OscillatorNode(audio, {type: 'square', frequency});
    tone.connect(new GainNode(audio, {gain: 0.08})).connect(audio.destination);
    tone.start(audio.currentTime + start);
    tone.stop(audio.currentTime + start + SECONDS);
  }
};
