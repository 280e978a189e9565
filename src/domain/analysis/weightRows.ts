import { calculateMean } from '@/domain/statistics';
import type { Task } from './task';

/** The scores of one part of a track, which do not depend on its loudness. */
export type ScoreRow = { scores: Float32Array; onsetStrength: number };

/**
 * Scales down each row whose onsets are weaker than the mean, so that a passage without drums
 * keeps the beat of the passages around it.
 */
export function* weightRows(rows: ScoreRow[]): Task<Float32Array[]> {
  const meanStrength = calculateMean(rows.map(({ onsetStrength }) => onsetStrength));
  const weightedRows = [];
  for (const { scores, onsetStrength } of rows) {
    const weight = onsetStrength < meanStrength ? onsetStrength / meanStrength : 1;
    weightedRows.push(scores.map((score) => score * weight));
    yield;
  }
  return weightedRows;
}
