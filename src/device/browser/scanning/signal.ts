import type {Scanning} from '../../scanning';

const TONES = {
  hit: {frequency: 1760, starts: [0]},
  miss: {frequency: 220, starts: [0, 0.16]},
};
const SECONDS = 0.09;

let audio: AudioContext | undefined;

export const signal: Scanning['signal'] = outcome => {
  audio ??= new AudioContext();
  audio.resume();
  const {frequency, starts} = TONES[outcome];
  for (const start of starts) {
    const tone = new OscillatorNode(audio, {type: 'square', frequency});
    tone.connect(new GainNode(audio, {gain: 0.08})).connect(audio.destination);
    tone.start(audio.currentTime + start);
    tone.stop(audio.currentTime + start + SECONDS);
  }
};
