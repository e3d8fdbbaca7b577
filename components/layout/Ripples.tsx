import type { PropsWithChildren } from 'react';
import { ThemeProvider, TouchableRipple, type TouchableRippleProps } from 'react-native-paper';
import { useLook } from '@/contexts/look';
import { PAPER_THEMES } from '@/theme/paper';
import { TouchableContext } from '../ui/Press';

const RIPPLE = { Touchable: (props: TouchableRippleProps) => <TouchableRipple borderless {...props} /> };

export const Ripples = ({ children }: PropsWithChildren) => (
  <ThemeProvider theme={PAPER_THEMES[useLook().scheme]}>
    <TouchableContext value={RIPPLE}>{children}</TouchableContext>
  </ThemeProvider>
);
