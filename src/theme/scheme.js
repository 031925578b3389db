import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { DARK, LIGHT } from './colors.js';

/** 'light' or 'dark'. The app provides the system's choice; a call provides 'dark'. */
export const ColorScheme = createContext('light');

export const useColors = () => (useContext(ColorScheme) === 'dark' ? DARK : LIGHT);

/** Turns `colors => styles` into a hook that gives the style sheet of the current scheme. */
export const themedStyles = build => {
  const sheets = new Map();
  return function useStyles() {
    const colors = useColors();
    if (!sheets.has(colors)) sheets.set(colors, StyleSheet.create(build(colors)));
    return sheets.get(colors);
  };
};
