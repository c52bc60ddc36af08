import { isAttributeOverridden, overrideAttribute, restoreAttribute } from '../dom/attribute-override';

/** Maps each suspended player to whether it was playing. */
const suspendedPlayers = new WeakMap<HTMLMediaElement, boolean>();

function suspendPlayer(player: HTMLMediaElement): void {
  suspendedPlayers.set(player, !player.paused);
  player.pause();
  // A paused player keeps its connection. One that a script feeds could not be loaded again, so it is only paused.
  if (!player.srcObject && !player.src.startsWith('blob:'))
    overrideAttribute(player, 'src', '');
}

function resumePlayer(player: HTMLMediaElement): void {
  if (isAttributeOverridden(player, 'src')) {
    restoreAttribute(player, 'src');
    player.load();
  }
  if (suspendedPlayers.get(player))
    player.play().catch(() => {}); // A source that fails shows the player's own error state.
  suspendedPlayers.delete(player);
}

export function setPlayerSuspended(player: HTMLMediaElement, isSuspended: boolean): void {
  if (isSuspended === suspendedPlayers.has(player))
    return;
  if (isSuspended)
    suspendPlayer(player);
  else
    resumePlayer(player);
}

/** Ignores `play()` while `isBlocked` returns true. This also covers players that are not in the document. */
export function blockPlayback(isBlocked: () => boolean): void {
  const { play } = HTMLMediaElement.prototype;
  HTMLMediaElement.prototype.play = function () {
    return isBlocked() ? Promise.resolve() : play.call(this);
  };
}
