import type { LucideIcon } from 'lucide-react-native';
import { memo } from 'react';
import { usePalette, type Ink } from '@/styles';

export type Glyph = LucideIcon;

interface Props {
  glyph: Glyph;
  size?: number;
  ink?: Ink;
  filled?: boolean;
}

const keepSize = { flexShrink: 0 };

/** Always decoration: the control or text beside it carries the name. */
export const Icon = memo(function Icon({ glyph: Drawing, size = 20, ink = 'text', filled }: Props) {
  const color = usePalette()[ink];
  return <Drawing size={size} color={color} fill={filled ? color : 'none'} style={keepSize} aria-hidden />;
});
