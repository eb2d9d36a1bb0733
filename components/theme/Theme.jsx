import { vars } from 'nativewind';
import { createContext, useContext } from 'react';
import { View } from 'react-native';
import palette from './palette.json';

/** 'light' or 'dark'. */
export const ThemeContext = createContext('light');

export const useColors = () => palette[useContext(ThemeContext)];

const variablesOf = (colors) =>
  vars(Object.fromEntries(Object.entries(colors).map(([name, value]) => [`--${name}`, value])));
const VARIABLES = { light: variablesOf(palette.light), dark: variablesOf(palette.dark) };

/** Gives the colour classes their values. A modal is a new root, and needs its own. */
export function Themed({ className, children }) {
  return (
    <View style={VARIABLES[useContext(ThemeContext)]} className={className}>
      {children}
    </View>
  );
}
