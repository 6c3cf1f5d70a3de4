import type { Side } from '@wellmet/contract/interests';
import type { Tone } from '@/styles/tokens';

export const SIDE_TONES: Record<Side, Tone> = { offer: 'mint', seek: 'blush' };
