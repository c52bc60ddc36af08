import { setOptionalAttribute } from '../dom/elements';

type PlayerState = { source: string | null; isUnloaded: boolean; shouldPlay: boolean };

const suspendedPlayers = new WeakMap<HTMLMediaElement, PlayerState>();

function suspendPlayer(player: HTMLMediaElement): void {
  // A paused player keeps its connection. One that a script feeds could not be loaded again, so it is only paused.
  const isUnloaded = !player.srcObject && !player.src.startsWith('blob:');
  suspendedPlayers.set(player, { source: player.getAttribute('src'), isUnloaded, shouldPlay: !player.paused });
  player.pause();
  if (isUnloaded)
    player.src = '';
}

function resumePlayer(player: HTMLMediaElement, { source, isUnloaded, shouldPlay }: PlayerState): void {
  suspendedPlayers.delete(player);
  if (isUnloaded && player.getAttribute('src') === '') {
    setOptionalAttribute(player, 'src', source);
    player.load();
  }
  if (shouldPlay)
    player.play().catch(() => {}); // A source that fails shows the player's own error state.
}

export function setPlayerSuspended(player: HTMLMediaElement, isSuspended: boolean): void {
  const state = suspendedPlayers.get(player);
  if (isSuspended && !state)
    suspendPlayer(player);
  else if (!isSuspended && state)
    resumePlayer(player, state);
}

/** Ignores `play()` while `isBlocked` returns true. This also covers players that are not in the document. */
export function blockPlayback(isBlocked: () => boolean): void {
  const { play } = HTMLMediaElement.prototype;
  HTMLMediaElement.prototype.play = function () {
    return isBlocked() ? Promise.resolve() : play.call(this);
  };
}
