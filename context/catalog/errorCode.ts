import type { FontError, FontErrorCode } from '@/modules/font-catalog/types';

export const errorCode = (error: unknown): FontErrorCode =>
  error instanceof Error && error.name === 'FontError' ? (error as FontError).code : 'failed';
