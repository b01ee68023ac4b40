import type { Ref } from 'react';

export type SurfaceHandle = { post: (data: string) => void };

export type SurfaceProps = {
  ref?: Ref<SurfaceHandle>;
  shell: string;
  title: string;
  dark: boolean;
  onMessage: (data: unknown) => void;
};
