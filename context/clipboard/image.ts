// Loaded with import(), as one chunk that the first screen does without.
export * from './renderImage';
export * from './sampleDrawing';
export * from '@/context/compare/comparisonDrawing';
