import { View } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';
import Svg, { Defs, G, LinearGradient, Path, Rect, Stop } from 'react-native-svg';
import { PinIcon } from '@/components/pins/PinIcon';
import { useTheme } from '@/hooks/useTheme';

const PIN_STAGGER_MS = 90;

const PINS = [
  { kind: 'pleasant', size: 80, left: '18%', top: '34%' },
  { kind: 'unpleasant', size: 64, left: '60%', top: '24%' },
  { kind: 'brewery_distillery', size: 44, left: '46%', top: '62%' },
  { kind: 'wastewater', size: 36, left: '83%', top: '52%' },
  { kind: 'food_processing', size: 34, left: '5%', top: '66%' },
] as const;

const STREETS =
  'M-40 70H440M-40 150H440M-40 230H440M-40 310H440M20-40V400M105-40V400M190-40V400M275-40V400M360-40V400';
const RIVER = 'M330-10C300 80 250 110 236 190S200 310 170 370';
const BREEZE =
  'M-10 132C40 104 70 112 96 104M182 178C214 186 244 178 282 164C312 154 330 162 330 150S314 138 312 146M290 104C320 96 350 112 400 84';

export function WelcomeIllustration() {
  const { colors } = useTheme();
  return (
    <View aria-hidden className="min-h-32 grow">
      <View className="absolute inset-0">
        <Svg width="100%" height="100%" viewBox="0 0 390 360" preserveAspectRatio="xMidYMax slice">
          <Defs>
            <LinearGradient id="fade" x1="0" y1="0" x2="0" y2="1">
              <Stop offset="0.3" stopColor={colors.background} stopOpacity={0} />
              <Stop offset="1" stopColor={colors.background} stopOpacity={1} />
            </LinearGradient>
          </Defs>
          <Rect width={390} height={359} fill={colors.successTint} />
          <G fill="none" strokeLinecap="round">
            <Path
              d={STREETS}
              transform="rotate(-8 195 180)"
              stroke={colors.background}
              strokeOpacity={0.55}
              strokeWidth={5}
            />
            <Path d={RIVER} stroke={colors.windTint} strokeWidth={18} />
            <Path d={BREEZE} stroke={colors.accent} strokeOpacity={0.45} strokeWidth={3} />
          </G>
          <Rect width={390} height={360} fill="url(#fade)" />
        </Svg>
      </View>
      {PINS.map(({ kind, size, left, top }, pinIndex) => (
        <Animated.View
          key={kind}
          entering={ZoomIn.delay(pinIndex * PIN_STAGGER_MS)}
          style={{ position: 'absolute', left, top }}
        >
          <PinIcon kind={kind} size={size} />
        </Animated.View>
      ))}
    </View>
  );
}
