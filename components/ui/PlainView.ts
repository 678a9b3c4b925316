/**
 * A `View` that Unistyles does not track, for a size or position that differs on every render.
 * It takes plain style objects only. The Babel plugin rewrites imports, but not this re-export.
 */
export { View as PlainView } from 'react-native';
