import { findMaximumIndex } from '@/domain/statistics';
import type { Task } from './task';

export type TransitionModel = {
  /** The largest distance between consecutive states that counts as drift. States are circular. */
  maxDrift: number;
  /** The cost of drifting by one state. */
  driftPenalty: number;
  /** The cost of moving to any state. */
  jumpPenalty: number;
};

export type Path = { states: number[]; score: number };

/** Returns the best total for each state after one more row, and fills `predecessors`. */
function advanceTotals(
  totals: Float64Array,
  scores: Float32Array,
  { maxDrift, driftPenalty, jumpPenalty }: TransitionModel,
  predecessors: Uint16Array,
): Float64Array {
  const bestState = findMaximumIndex(totals);
  return totals.map((_, state) => {
    let bestTotal = totals[bestState]! - jumpPenalty;
    predecessors[state] = bestState;
    for (let drift = -maxDrift; drift <= maxDrift; drift++) {
      const predecessor = (state + drift + totals.length) % totals.length;
      const total = totals[predecessor]! - driftPenalty * (drift < 0 ? -drift : drift);
      if (total < bestTotal) continue;
      bestTotal = total;
      predecessors[state] = predecessor;
    }
    return bestTotal + scores[state]!;
  });
}

/** Returns one state for each of the non-empty `scoreRows`, maximising scores minus penalties. */
export function* findBestPath(scoreRows: Float32Array[], model: TransitionModel): Task<Path> {
  let totals: Float64Array = new Float64Array(scoreRows[0]!.length);
  const predecessorRows = [];
  for (const scores of scoreRows) {
    const predecessors = new Uint16Array(scores.length);
    totals = advanceTotals(totals, scores, model, predecessors);
    predecessorRows.push(predecessors);
    yield;
  }

  let state = findMaximumIndex(totals);
  const score = totals[state]!;
  const states = [];
  for (const predecessors of predecessorRows.reverse()) {
    states.push(state);
    state = predecessors[state]!;
  }
  return { states: states.reverse(), score };
}
