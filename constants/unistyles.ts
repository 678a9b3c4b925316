import { StyleSheet } from 'react-native-unistyles';

import { type Theme, themes } from './theme';

declare module 'react-native-unistyles' {
  export interface UnistylesThemes {
    light: Theme;
    dark: Theme;
  }
}

// Each entry imports this module first: a style sheet cannot be created before it has run.
StyleSheet.configure({ themes, settings: { adaptiveThemes: true } });
