import { render } from '@testing-library/react-native';
import type { ReactElement, ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { DialogHost } from '@/components/Dialog';
import { NoteHost } from '@/components/NoteHost';
import { ThemeRoot } from '@/shell/ThemeRoot';

function Hosts({ children }: { children: ReactNode }) {
  return (
    <GestureHandlerRootView>
      <ThemeRoot>
        {children}
        <NoteHost />
        <DialogHost />
      </ThemeRoot>
    </GestureHandlerRootView>
  );
}

/** Renders a component with the theme, notes and dialogs, but no router. */
export const draw = (element: ReactElement = <></>) => render(element, { wrapper: Hosts });
