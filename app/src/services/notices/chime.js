// A browser's two-note chime. It is computed, so there is no file to load.

const NOTES_HZ = [784, 1047];
const NOTE_GAP_S = 0.18;
const NOTE_S = 0.6;

let audio = null;

// A browser lets a page make sound only once someone has tapped or typed in it. Until then the
// context stays suspended, and notes would pile up in it.
export function chime() {
  if (!navigator.userActivation?.hasBeenActive) return;
  audio ??= new AudioContext();
  audio.resume();
  NOTES_HZ.forEach((frequency, index) => {
    const start = audio.currentTime + index * NOTE_GAP_S;
    const note = new OscillatorNode(audio, { frequency });
    const volume = new GainNode(audio, { gain: 0.25 });
    volume.gain.setTargetAtTime(0, start, NOTE_S / 5);
    note.connect(volume).connect(audio.destination);
    note.start(start);
    note.stop(start + NOTE_S);
  });
}
