import type {HapticEngine} from '@/platform/hapticEngine';
import type {Unsubscribe} from '@/types/subscription';

type OwnershipListener = (isOwner: boolean) => void;

const claimsByEngine = new WeakMap<HapticEngine, OwnershipListener[]>();

/**
 * `stop` discards every queued event, so only one scheduler may use the engine. The newest claim
 * owns it. The returned function releases the claim, and the previous claim owns it again.
 */
export function claimEngine(
  engine: HapticEngine,
  onOwnershipChange: OwnershipListener,
): Unsubscribe {
  const claims = claimsByEngine.get(engine) ?? [];
  claimsByEngine.set(engine, claims);
  claims.at(-1)?.(false);
  claims.push(onOwnershipChange);
  onOwnershipChange(true);

  return () => {
    const isOwner = claims.at(-1) === onOwnershipChange;
    claims.splice(claims.indexOf(onOwnershipChange), 1);
    if (isOwner) {
      onOwnershipChange(false);
      claims.at(-1)?.(true);
    }
  };
}
