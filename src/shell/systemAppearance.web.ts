import type { Scheme } from '@/styles';

export function applySystemAppearance(appearance: Scheme | 'system') {
  document.documentElement.style.colorScheme = appearance === 'system' ? 'light dark' : appearance;
}
