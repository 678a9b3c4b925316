import { memo, type ReactElement } from 'react';
import Svg, { G, Path } from 'react-native-svg';
import { useUnistyles } from 'react-native-unistyles';

import { buildStrokePath, type Stroke } from '@/models/signature';

const STROKE_WIDTH = 2.6;

// Memoized, so that a touch event rebuilds only the stroke that is being drawn.
const StrokePath = memo(function StrokePath({ stroke }: { stroke: Stroke }) {
  return <Path d={buildStrokePath(stroke)} />;
});

interface SignatureStrokesProps {
  strokes: readonly Stroke[];
  viewBox?: string;
  /** The factor by which `viewBox` shrinks the drawing. The pen keeps its width. */
  scale?: number;
}

export function SignatureStrokes({
  strokes,
  viewBox,
  scale = 1,
}: SignatureStrokesProps): ReactElement {
  const { theme } = useUnistyles();
  return (
    <Svg width="100%" height="100%" viewBox={viewBox} pointerEvents="none">
      <G
        fill="none"
        stroke={theme.colors.ink}
        strokeWidth={STROKE_WIDTH / scale}
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        {strokes.map((stroke, index) => (
          <StrokePath key={index} stroke={stroke} />
        ))}
      </G>
    </Svg>
  );
}
