import { View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { usePalette } from '../../theme/usePalette';

const SIZE = 176;

export default function AirFryerIllustration() {
  const palette = usePalette();
  return (
    <View aria-hidden>
      <Svg width={SIZE} height={SIZE} viewBox="0 0 176 176">
        <Circle cx={88} cy={88} r={88} fill={palette['primary-muted']} />
        <G
          fill="none"
          strokeWidth={3.5}
          strokeLinecap="round"
          strokeLinejoin="round"
        >
          <Path
            d="M71 31c-6-7 5-10 0-17M88 28c-6-7 5-11 0-18M105 31c-6-7 5-10 0-17"
            stroke={palette.primary}
          />
          <G stroke={palette.foreground}>
            <Path
              d="M42 92V74c0-21 12-33 33-33h26c21 0 33 12 33 33v18z"
              fill={palette.surface}
            />
            <Path
              d="M42 92h92v38c0 10-6 16-16 16H58c-10 0-16-6-16-16z"
              fill={palette.primary}
            />
            <Circle cx={88} cy={67} r={13} fill={palette['warning-muted']} />
            <Rect
              x={80}
              y={102}
              width={16}
              height={33}
              rx={8}
              fill={palette.surface}
            />
            <Path d="M88 67l6-7M58 153h12M106 153h12" />
          </G>
        </G>
      </Svg>
    </View>
  );
}
