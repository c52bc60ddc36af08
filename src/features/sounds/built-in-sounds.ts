import alarmFile from '../../../assets/sounds/alarm.wav';
import bubbleFile from '../../../assets/sounds/bubble.wav';
import chimeFile from '../../../assets/sounds/chime.wav';
import clockTowerFile from '../../../assets/sounds/clock-tower.wav';
import doorbellFile from '../../../assets/sounds/doorbell.wav';
import durations from '../../../assets/sounds/durations.json';
import errorFile from '../../../assets/sounds/error.wav';
import glassTickFile from '../../../assets/sounds/glass-tick.wav';
import marimbaFile from '../../../assets/sounds/marimba.wav';
import softClickFile from '../../../assets/sounds/soft-click.wav';
import successFile from '../../../assets/sounds/success.wav';
import switchOffFile from '../../../assets/sounds/switch-off.wav';
import switchOnFile from '../../../assets/sounds/switch-on.wav';
import timerFile from '../../../assets/sounds/timer.wav';
import woodTapFile from '../../../assets/sounds/wood-tap.wav';

/** Owners' automations refer to these IDs, so an ID never changes. */
export const BUILT_IN_SOUNDS = ([
  { id: 1, key: 'soft-click', file: softClickFile },
  { id: 2, key: 'wood-tap', file: woodTapFile },
  { id: 3, key: 'bubble', file: bubbleFile },
  { id: 4, key: 'glass-tick', file: glassTickFile },
  { id: 5, key: 'switch-on', file: switchOnFile },
  { id: 6, key: 'switch-off', file: switchOffFile },
  { id: 7, key: 'success', file: successFile },
  { id: 8, key: 'error', file: errorFile },
  { id: 9, key: 'chime', file: chimeFile },
  { id: 10, key: 'marimba', file: marimbaFile },
  { id: 11, key: 'doorbell', file: doorbellFile },
  { id: 12, key: 'alarm', file: alarmFile },
  { id: 13, key: 'clock-tower', file: clockTowerFile },
  { id: 14, key: 'timer', file: timerFile },
] as const).map(sound => ({ ...sound, durationMs: durations[sound.key] }));
